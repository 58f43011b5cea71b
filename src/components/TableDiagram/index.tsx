import {weakMapMemoize} from '@reduxjs/toolkit';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {useAppSelector} from 'data/hooks';
import {selectSettings} from 'data/settings/slice';
import {HORIZONTAL_VIEW, type TableView} from 'domain/table/tableView';
import {createProjection} from './projection';
import {ProjectionContext} from './ProjectionContext';
import {TableSurface} from './TableSurface';

export interface TableDiagramProps {
  /** Null for a picture that the enclosing control already describes. */
  accessibilityLabel: string | null;
  view?: TableView;
  width: number;
  /** SVG layers, such as Balls, TablePath and SystemNumbers. */
  children?: ReactNode;
  /** Views above the drawing, such as TableGestures. */
  overlay?: ReactNode;
}

const getProjection = weakMapMemoize(
  (
    isVertical: boolean,
    isTurned: boolean,
    width: number,
    isHighContrast: boolean,
  ) => createProjection({isVertical, isTurned}, width, isHighContrast),
);

export function TableDiagram({
  accessibilityLabel,
  view: {isVertical, isTurned} = HORIZONTAL_VIEW,
  width,
  children,
  overlay,
}: TableDiagramProps): ReactElement {
  const isHighContrast = useAppSelector(
    state => selectSettings(state).isHighContrast,
  );
  const projection = getProjection(isVertical, isTurned, width, isHighContrast);
  const size = {width, height: projection.height};
  return (
    <View style={[styles.container, size]}>
      <ProjectionContext value={projection}>
        <View
          {...(accessibilityLabel === null
            ? {'aria-hidden': true}
            : {
                accessible: true,
                role: 'img',
                'aria-label': accessibilityLabel,
              })}
          style={StyleSheet.absoluteFill}>
          <Svg {...size}>
            <TableSurface />
            {!overlay && children}
          </Svg>
          {/* An interactive diagram changes often, and its surface is not redrawn. */}
          {overlay && (
            <Svg {...size} style={StyleSheet.absoluteFill}>
              {children}
            </Svg>
          )}
        </View>
        {overlay}
      </ProjectionContext>
    </View>
  );
}

const styles = StyleSheet.create({container: {alignSelf: 'center'}});
