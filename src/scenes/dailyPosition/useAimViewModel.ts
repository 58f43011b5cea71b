import {useMemo, useState} from 'react';
import {listAimGroups, type AimGroup} from 'domain/daily/aimOptions';
import {
  selectInitialAim,
  selectNeutralAim,
  selectTouchedAim,
  type AimSelection,
} from 'domain/daily/aimSelection';
import {playPuzzleShot} from 'domain/daily/answer';
import type {Puzzle} from 'domain/daily/puzzle';
import type {Shot} from 'domain/solver/types';
import type {SystemId} from 'domain/systems/systemIds';
import type {Point} from 'domain/table/coordinates';

export interface AimDraft extends AimSelection {
  systemId: SystemId;
  groups: readonly AimGroup[];
}

interface AimViewModel {
  /** Null until a system is chosen, as is `shot`. */
  draft: AimDraft | null;
  shot: Shot | null;
  chooseSystem(systemId: SystemId): void;
  chooseGroup(groupIndex: number): void;
  chooseAim(aimIndex: number): void;
  aimAtPoint(point: Point): void;
}

export function useAimViewModel(puzzle: Puzzle): AimViewModel {
  const [draft, setDraft] = useState<AimDraft | null>(null);
  const aim = draft?.groups[draft.groupIndex].aims[draft.aimIndex];
  const shot = useMemo(
    () => (aim ? playPuzzleShot(puzzle, aim) : null),
    [puzzle, aim],
  );

  function updateSelection(
    getSelection: (previous: AimDraft) => AimSelection,
  ): void {
    setDraft(previous => {
      if (!previous) {
        return null;
      }
      const {groupIndex, aimIndex} = getSelection(previous);
      const isUnchanged =
        groupIndex === previous.groupIndex && aimIndex === previous.aimIndex;
      return isUnchanged ? previous : {...previous, groupIndex, aimIndex};
    });
  }

  return {
    draft,
    shot,
    chooseSystem(systemId) {
      if (systemId !== draft?.systemId) {
        const groups = listAimGroups(puzzle.balls, systemId);
        setDraft({systemId, groups, ...selectInitialAim(puzzle.balls, groups)});
      }
    },
    chooseGroup: groupIndex =>
      updateSelection(previous =>
        groupIndex === previous.groupIndex
          ? previous
          : selectNeutralAim(previous.groups, groupIndex),
      ),
    chooseAim: aimIndex =>
      updateSelection(({groups, groupIndex}) => ({
        groupIndex,
        aimIndex: Math.min(aimIndex, groups[groupIndex].aims.length - 1),
      })),
    aimAtPoint: point =>
      updateSelection(({groups}) =>
        selectTouchedAim(puzzle.balls, groups, point),
      ),
  };
}
