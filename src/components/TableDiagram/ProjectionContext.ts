import {createContext, useContext} from 'react';
import {diagramPalettes, type DiagramPalette} from 'theme/tokens';
import type {Projection} from './projection';

export const ProjectionContext = createContext<Projection | null>(null);

export function useProjection(): Projection {
  const projection = useContext(ProjectionContext);
  if (projection === null) {
    throw new Error('useProjection requires an enclosing TableDiagram');
  }
  return projection;
}

export function useDiagramPalette(): DiagramPalette {
  return diagramPalettes[
    useProjection().isHighContrast ? 'highContrast' : 'standard'
  ];
}
