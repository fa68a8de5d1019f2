import type { DrillDefinition } from '../DrillDefinition';

export const DEFENDING_DRILLS: readonly DrillDefinition[] = [
  {
    key: 'showOutside',
    type: 'exercise',
    pitch: 'half',
    markings: '11v11',
    minAge: 9,
    minutes: 12,
    script: {
      home: { 1: [50, 5], 3: [54, 32] },
      away: { 7: [62, 94] },
      balls: ['a7'],
      cones: [
        [40, 98],
        [98, 98],
        [40, 40],
      ],
      zones: [
        [
          [80, 4],
          [100, 60],
        ],
      ],
      steps: [
        {
          moves: [
            ['h3', 'run', [56, 60], 0.2],
            ['a7', 'dribble', [66, 76]],
          ],
        },
        {
          moves: [
            ['a7', 'dribble', [80, 54]],
            ['h3', 'run', [69, 43]],
            ['h1', 'shift', [53, 5]],
          ],
        },
        {
          moves: [
            ['a7', 'dribble', [86, 30]],
            ['h3', 'run', [81, 17]],
            ['h1', 'shift', [56, 5]],
          ],
        },
        {
          moves: [
            ['h3', 'dribble', [64, 56]],
            ['a7', 'shift', [88, 26]],
          ],
          durationMs: 1500,
        },
      ],
    },
  },
  {
    key: 'pressureAndCover',
    type: 'exercise',
    pitch: 'half',
    markings: 'plain',
    minAge: 10,
    minutes: 15,
    script: {
      home: { 4: [38, 30], 5: [62, 30] },
      away: { 2: [30, 82], 3: [70, 82] },
      balls: ['a2'],
      cones: [
        [10, 6],
        [90, 6],
        [10, 96],
        [90, 96],
      ],
      miniGoals: [
        [30, 6, 0],
        [70, 6, 0],
      ],
      steps: [
        {
          moves: [
            ['h4', 'run', [31, 61]],
            ['h5', 'run', [48, 44]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'a3'],
            ['h5', 'run', [70, 62], 0.1],
            ['h4', 'run', [52, 46]],
          ],
        },
        {
          moves: [
            ['a3', 'dribble', [54, 72]],
            ['h5', 'run', [59, 58]],
            ['h4', 'run', [43, 48]],
            ['a2', 'run', [22, 58]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h4'],
            ['h4', 'run', [34, 54]],
            ['a2', 'run', [20, 42]],
          ],
        },
        {
          moves: [
            ['h4', 'dribble', [36, 90]],
            ['a3', 'shift', [48, 76]],
          ],
        },
      ],
    },
  },
  {
    key: 'backFour',
    type: 'exercise',
    pitch: 'half',
    markings: '11v11',
    minAge: 12,
    minutes: 18,
    script: {
      home: { 1: [50, 7], 2: [22, 40], 3: [78, 40], 4: [41, 38], 5: [59, 38] },
      away: { 7: [89, 74], 8: [50, 90], 9: [50, 52], 11: [11, 74] },
      balls: ['a8'],
      steps: [
        {
          moves: [
            ['ball', 'pass', 'a7'],
            ['h3', 'run', [84, 56]],
            ['h5', 'run', [68, 41]],
            ['h4', 'run', [51, 36]],
            ['h2', 'run', [34, 36]],
            ['a9', 'shift', [60, 54]],
            ['h1', 'shift', [54, 7]],
          ],
          durationMs: 1400,
        },
        {
          moves: [
            ['ball', 'pass', 'a8'],
            ['h3', 'run', [76, 48]],
            ['h5', 'run', [59, 46]],
            ['h4', 'run', [41, 46]],
            ['h2', 'run', [24, 48]],
            ['a9', 'shift', [50, 59]],
            ['h1', 'shift', [50, 10]],
          ],
          durationMs: 1400,
        },
        {
          moves: [
            ['ball', 'pass', 'a11'],
            ['h2', 'run', [16, 56]],
            ['h4', 'run', [32, 41]],
            ['h5', 'run', [49, 36]],
            ['h3', 'run', [66, 36]],
            ['a9', 'shift', [40, 54]],
            ['h1', 'shift', [46, 7]],
          ],
          durationMs: 1400,
        },
      ],
    },
  },
  {
    key: 'pressingTrap',
    type: 'strategy',
    pitch: 'full',
    markings: '11v11',
    minAge: 14,
    minutes: 20,
    script: {
      home: {
        1: [50, 90],
        2: [78, 61],
        3: [21, 62],
        4: [60, 66],
        5: [40, 66],
        6: [59, 44],
        7: [76, 34],
        8: [41, 43],
        9: [59, 22],
        10: [41, 22],
        11: [22, 36],
      },
      away: {
        1: [50, 4],
        2: [10, 27],
        3: [90, 25],
        4: [30, 13],
        5: [70, 12],
        6: [50, 26],
        7: [12, 55],
        8: [32, 39],
        9: [50, 59],
        10: [68, 40],
        11: [88, 53],
      },
      balls: ['a1'],
      zones: [
        [
          [68, 20],
          [100, 46],
        ],
      ],
      steps: [
        {
          moves: [
            ['ball', 'pass', 'a5'],
            ['h9', 'run', [57, 13], -0.2],
            ['h10', 'run', [52, 20]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'a3'],
            ['h7', 'run', [88, 34]],
            ['h9', 'run', [73, 19]],
            ['h10', 'run', [59, 26]],
            ['h6', 'run', [72, 45]],
            ['h8', 'run', [52, 40]],
            ['h11', 'run', [38, 33]],
            ['h2', 'run', [87, 60]],
            ['h4', 'shift', [66, 65]],
            ['h5', 'shift', [48, 66]],
            ['h3', 'shift', [30, 63]],
            ['a1', 'shift', [55, 4]],
          ],
          durationMs: 1400,
        },
        {
          moves: [
            ['ball', 'pass', 'h6'],
            ['h6', 'run', [76, 34], 0.2],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h10'],
            ['h10', 'run', [54, 17]],
            ['h9', 'shift', [76, 17]],
            ['h8', 'run', [54, 32]],
          ],
        },
        { moves: [['ball', 'shot', [45, 0]]], durationMs: 600 },
      ],
    },
  },
  {
    key: 'counterPress',
    type: 'exercise',
    pitch: 'half',
    markings: 'plain',
    minAge: 12,
    minutes: 15,
    script: {
      home: { 2: [18, 74], 3: [56, 84], 4: [80, 68], 5: [60, 20], 6: [22, 22] },
      away: { 2: [50, 56], 3: [78, 38], 4: [40, 86] },
      balls: ['h2'],
      cones: [
        [10, 8],
        [90, 8],
        [10, 94],
        [90, 94],
      ],
      steps: [
        {
          moves: [
            ['ball', 'pass', 'a2'],
            ['a2', 'run', [43, 45]],
          ],
        },
        {
          moves: [
            ['h2', 'run', [31, 60]],
            ['h6', 'run', [35, 33]],
            ['h5', 'run', [61, 41]],
            ['h3', 'run', [43, 68]],
            ['h4', 'run', [60, 62]],
          ],
          durationMs: 900,
        },
        {
          moves: [
            ['ball', 'pass', 'h5'],
            ['h2', 'shift', [33, 56]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h4'],
            ['h4', 'run', [82, 72]],
            ['h2', 'run', [17, 70]],
            ['h6', 'run', [22, 22]],
            ['h3', 'run', [56, 84]],
            ['a2', 'shift', [51, 46]],
          ],
        },
      ],
    },
  },
];
