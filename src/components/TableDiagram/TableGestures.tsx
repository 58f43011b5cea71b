import type {ReactElement} from 'react';
import {TouchSurface, type TouchSurfaceProps} from 'components/TouchSurface';
import type {Point} from 'domain/table/coordinates';
import {unprojectPoint} from './projection';
import {useProjection} from './ProjectionContext';

/** Reports taps and drags in table metres. Points can lie outside the cushions. */
export function TableGestures({
  onTap,
  onDrag,
  onDrop,
  ...surfaceProps
}: TouchSurfaceProps): ReactElement {
  const projection = useProjection();
  const unproject = (point: Point): Point => unprojectPoint(projection, point);
  return (
    <TouchSurface
      {...surfaceProps}
      onTap={point => onTap(unproject(point))}
      onDrag={(point, startPoint) =>
        onDrag(unproject(point), unproject(startPoint))
      }
      onDrop={(point, startPoint) =>
        onDrop?.(unproject(point), unproject(startPoint))
      }
    />
  );
}
