import type { DrillDefinition } from '../DrillDefinition';

export const FINISHING_DRILLS: readonly DrillDefinition[] = [
  {
    key: 'wallPass',
    type: 'exercise',
    pitch: 'half',
    markings: '11v11',
    minAge: 9,
    minutes: 12,
    script: {
      home: { 8: [36, 92], 9: [58, 46], 10: [24, 94] },
      away: { 1: [50, 5], 4: [37, 56], 5: [61, 34] },
      balls: ['h8'],
      steps: [
        { moves: [['h8', 'dribble', [36, 74]]] },
        {
          moves: [
            ['ball', 'pass', 'h9'],
            ['h8', 'run', [27, 52]],
            ['a4', 'shift', [42, 58]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h8'],
            ['h8', 'run', [36, 26]],
            ['a4', 'run', [42, 46]],
            ['a5', 'shift', [56, 28]],
            ['a1', 'shift', [45, 7]],
          ],
        },
        { moves: [['ball', 'shot', [54, 0]]], durationMs: 600 },
      ],
    },
  },
  {
    key: 'overlap',
    type: 'exercise',
    pitch: 'half',
    markings: '11v11',
    minAge: 11,
    minutes: 15,
    script: {
      home: { 2: [80, 88], 7: [84, 64], 9: [52, 46], 10: [44, 72] },
      away: { 1: [50, 4], 3: [80, 42], 5: [52, 33] },
      balls: ['h7'],
      steps: [
        {
          moves: [
            ['h7', 'dribble', [72, 52]],
            ['h2', 'run', [93, 54], 0.15],
            ['a3', 'run', [66, 36]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h2'],
            ['h2', 'run', [86, 16]],
            ['a3', 'run', [74, 13]],
            ['h9', 'run', [61, 22]],
            ['a5', 'run', [52, 17]],
            ['h10', 'run', [46, 54]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h10'],
            ['h10', 'run', [46, 35]],
            ['h9', 'run', [63, 7]],
            ['a5', 'shift', [57, 16]],
            ['a1', 'shift', [53, 3]],
          ],
        },
        { moves: [['ball', 'shot', [45, 0]]], durationMs: 600 },
      ],
    },
  },
  {
    key: 'twoAgainstOne',
    type: 'exercise',
    pitch: 'half',
    markings: '7v7',
    minAge: 8,
    maxAge: 13,
    minutes: 12,
    script: {
      home: { 9: [36, 90], 10: [68, 90] },
      away: { 1: [50, 5], 4: [52, 36] },
      balls: ['h9'],
      cones: [
        [18, 96],
        [82, 96],
        [18, 36],
        [82, 36],
      ],
      steps: [
        {
          moves: [
            ['h9', 'dribble', [40, 62]],
            ['h10', 'run', [68, 62]],
            ['a4', 'run', [42, 43]],
          ],
          durationMs: 1500,
        },
        {
          moves: [
            ['ball', 'pass', 'h10'],
            ['h10', 'run', [64, 36]],
            ['h9', 'run', [33, 46]],
            ['a4', 'shift', [47, 42]],
            ['a1', 'shift', [56, 8]],
          ],
        },
        {
          moves: [
            ['ball', 'shot', [46, 0]],
            ['h9', 'run', [37, 18]],
            ['a4', 'shift', [52, 34]],
          ],
          durationMs: 800,
        },
      ],
    },
  },
  {
    key: 'counterAttack',
    type: 'exercise',
    pitch: 'half',
    markings: '9v9',
    minAge: 11,
    minutes: 15,
    script: {
      home: { 7: [78, 90], 8: [50, 92], 11: [22, 90] },
      away: { 1: [50, 4], 4: [40, 54], 5: [62, 56], 6: [36, 99] },
      balls: ['h8'],
      steps: [
        {
          moves: [
            ['h8', 'dribble', [51, 64]],
            ['h11', 'run', [24, 58]],
            ['h7', 'run', [76, 58]],
            ['a4', 'run', [39, 42]],
            ['a5', 'run', [51, 46]],
            ['a6', 'run', [40, 84]],
          ],
          durationMs: 1500,
        },
        {
          moves: [
            ['ball', 'pass', 'h7'],
            ['h7', 'run', [72, 26]],
            ['h11', 'run', [28, 34]],
            ['h8', 'run', [52, 50]],
            ['a5', 'run', [58, 36]],
            ['a4', 'run', [46, 32]],
            ['a6', 'run', [42, 64]],
            ['a1', 'shift', [55, 5]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h11'],
            ['h11', 'run', [38, 13]],
            ['a4', 'shift', [47, 28]],
            ['a5', 'shift', [62, 32]],
            ['a6', 'run', [40, 46]],
          ],
        },
        { moves: [['ball', 'shot', [46, 0]]], durationMs: 600 },
      ],
    },
  },
  {
    key: 'crossing',
    type: 'exercise',
    pitch: 'half',
    markings: '11v11',
    minAge: 13,
    minutes: 18,
    script: {
      home: { 7: [76, 54], 8: [58, 88], 9: [46, 50], 10: [48, 68], 11: [10, 70] },
      away: { 1: [50, 4], 4: [44, 37], 5: [62, 37] },
      balls: ['h8'],
      steps: [
        {
          moves: [
            ['ball', 'pass', 'h11'],
            ['h11', 'run', [10, 52]],
          ],
        },
        {
          moves: [
            ['h11', 'dribble', [12, 22]],
            ['h9', 'run', [42, 35]],
            ['h7', 'run', [74, 34]],
            ['h10', 'run', [44, 54]],
            ['a4', 'run', [44, 21]],
            ['a5', 'run', [57, 21]],
          ],
          durationMs: 1400,
        },
        {
          moves: [
            ['ball', 'pass', 'h7', -0.08],
            ['h9', 'run', [35, 13], -0.1],
            ['h7', 'run', [65, 12]],
            ['h10', 'run', [48, 33]],
            ['a4', 'shift', [43, 17]],
            ['a5', 'shift', [52, 17]],
            ['a1', 'shift', [46, 3]],
          ],
        },
        { moves: [['ball', 'shot', [54, 0]]], durationMs: 600 },
      ],
    },
  },
];
