import type { Tactic } from '../../schemas/collections';

/** The fields of a tactic that determine how its board looks. */
export type TacticDrawing = Pick<
  Tactic,
  'board' | 'pitch' | 'markings' | 'homeColor' | 'awayColor'
>;
