import type {RecordData} from 'domain/records/schemas';

export const ATTEMPT: RecordData<'attempt'> = {
  positionId: null,
  systemId: 'corner5',
  made: false,
  missType: 'short',
  date: '2027-01-10T18:30:00.000Z',
};

export const GAME: RecordData<'game'> = {
  date: '2027-01-10',
  opponent: 'Minh',
  points: 20,
  innings: 40,
  highRun: null,
  opponentPoints: null,
  linkedDrillIds: [],
  createdAt: '2027-01-10T20:00:00.000Z',
};

export const POSITION: RecordData<'position'> = {
  cue: {x: 0.5, y: 0.4},
  ob1: {x: 1.5, y: 0.5},
  ob2: {x: 0.5, y: 0.5},
  cueColor: 'white',
  isRedFirst: true,
  tableProfileId: 'standard',
  systemId: null,
  spin: null,
  speedLevel: null,
  thicknessEighths: null,
  note: '',
  createdAt: '2027-01-10T19:00:00.000Z',
};
