import type { DrillDefinition } from '../DrillDefinition';

export const SET_PIECE_DRILLS: readonly DrillDefinition[] = [
  {
    key: 'nearPostCorner',
    type: 'setPiece',
    pitch: 'half',
    markings: '11v11',
    minAge: 14,
    minutes: 12,
    script: {
      home: { 4: [35, 34], 5: [47, 36], 6: [40, 76], 7: [100, 9], 8: [58, 52], 9: [60, 35] },
      away: { 1: [50, 2], 2: [61, 4], 4: [57, 22], 5: [46, 21], 6: [36, 21] },
      balls: [[99, 1]],
      steps: [
        {
          moves: [
            ['ball', 'pass', 'h9', -0.12],
            ['h9', 'run', [69, 15]],
            ['h4', 'run', [27, 24]],
            ['a4', 'shift', [60, 18]],
          ],
          durationMs: 1400,
        },
        {
          moves: [
            ['ball', 'pass', 'h4', 0.1],
            ['h4', 'run', [37, 9]],
            ['h5', 'run', [53, 28]],
            ['a6', 'shift', [37, 22]],
            ['a1', 'shift', [52, 2]],
          ],
        },
        { moves: [['ball', 'shot', [46, 0]]], durationMs: 600 },
      ],
    },
  },
  {
    key: 'shortCorner',
    type: 'setPiece',
    pitch: 'half',
    markings: '11v11',
    minAge: 10,
    minutes: 10,
    script: {
      home: { 5: [36, 34], 7: [100, 9], 8: [56, 54], 9: [54, 32], 10: [78, 28] },
      away: { 1: [50, 3], 3: [74, 5], 4: [54, 19], 5: [42, 19] },
      balls: [[99, 1]],
      steps: [
        {
          moves: [
            ['ball', 'pass', 'h10'],
            ['h10', 'run', [88, 18]],
            ['a3', 'shift', [79, 11]],
          ],
        },
        {
          moves: [
            ['h7', 'run', [90, 40], -0.3],
            ['a3', 'shift', [79, 19]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h7'],
            ['h7', 'run', [80, 40]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h5', 0.12],
            ['h5', 'run', [36, 12], -0.2],
            ['h9', 'run', [63, 16]],
            ['a4', 'shift', [55, 15]],
            ['a5', 'shift', [45, 17]],
            ['a1', 'shift', [53, 3]],
          ],
          durationMs: 1400,
        },
        { moves: [['ball', 'shot', [46, 0]]], durationMs: 600 },
      ],
    },
  },
  {
    key: 'zonalCorner',
    type: 'setPiece',
    pitch: 'half',
    markings: '11v11',
    minAge: 13,
    minutes: 15,
    script: {
      home: {
        1: [50, 2],
        2: [62, 13],
        3: [57, 25],
        4: [40, 13],
        5: [51, 14],
        6: [45, 25],
        8: [30, 40],
        9: [28, 5],
        11: [62, 70],
      },
      away: { 4: [46, 40], 5: [59, 40], 7: [0, 9], 9: [74, 34] },
      balls: [[1, 1]],
      zones: [
        [
          [34, 6],
          [68, 20],
        ],
      ],
      steps: [
        {
          moves: [
            ['ball', 'pass', 'h4', 0.12],
            ['h4', 'shift', [38, 15]],
            ['a4', 'shift', [45, 35]],
            ['a5', 'shift', [58, 35]],
            ['a9', 'run', [71, 18]],
          ],
          durationMs: 1400,
        },
        {
          moves: [
            ['ball', 'pass', 'h8'],
            ['h8', 'run', [18, 46]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h11'],
            ['h11', 'run', [42, 84]],
            ['h9', 'run', [24, 32]],
            ['h4', 'run', [35, 32]],
            ['h5', 'shift', [51, 30]],
            ['h2', 'shift', [64, 30]],
            ['h6', 'shift', [43, 41]],
            ['h3', 'shift', [57, 41]],
            ['a4', 'shift', [44, 52]],
            ['a5', 'shift', [58, 52]],
            ['a9', 'shift', [73, 34]],
            ['h1', 'shift', [50, 8]],
          ],
          durationMs: 1600,
        },
      ],
    },
  },
  {
    key: 'freeKick',
    type: 'setPiece',
    pitch: 'half',
    markings: '11v11',
    minAge: 12,
    minutes: 12,
    script: {
      home: { 5: [72, 42], 7: [52, 54], 9: [58, 40], 10: [40, 60] },
      away: { 1: [53, 3], 2: [67, 30], 3: [77, 30], 4: [41, 30], 5: [49, 30] },
      balls: [[41, 48]],
      steps: [
        { moves: [['h7', 'run', [27, 38], 0.15]] },
        {
          moves: [
            ['ball', 'pass', 'h7'],
            ['h10', 'shift', [42, 55]],
            ['h7', 'run', [25, 16]],
            ['h9', 'run', [59, 28]],
            ['a1', 'shift', [46, 4]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h9'],
            ['h9', 'run', [57, 12]],
            ['h5', 'run', [70, 20]],
            ['a2', 'shift', [62, 22]],
            ['a4', 'shift', [39, 25]],
            ['a5', 'shift', [48, 25]],
          ],
        },
        { moves: [['ball', 'shot', [53, 0]]], durationMs: 600 },
      ],
    },
  },
  {
    key: 'throwIn',
    type: 'setPiece',
    pitch: 'half',
    markings: '11v11',
    minAge: 10,
    minutes: 10,
    script: {
      home: { 2: [100, 58], 7: [82, 46], 8: [70, 76], 9: [58, 38] },
      away: { 1: [51, 4], 3: [77, 35], 5: [54, 26], 8: [60, 76] },
      balls: ['h2'],
      steps: [
        {
          moves: [
            ['h7', 'run', [86, 70]],
            ['a3', 'run', [81, 58]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h9'],
            ['h9', 'run', [84, 32]],
            ['a5', 'run', [73, 24]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h8'],
            ['h8', 'run', [62, 44]],
            ['a8', 'run', [57, 60]],
            ['h2', 'run', [94, 48]],
          ],
        },
        {
          moves: [
            ['h8', 'dribble', [53, 28]],
            ['a5', 'shift', [65, 22]],
            ['a8', 'run', [51, 44]],
            ['a1', 'shift', [54, 5]],
          ],
        },
        { moves: [['ball', 'shot', [45, 0]]], durationMs: 600 },
      ],
    },
  },
];
