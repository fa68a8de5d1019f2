import type { DrillDefinition } from '../DrillDefinition';

export const POSSESSION_DRILLS: readonly DrillDefinition[] = [
  {
    key: 'passingDiamond',
    type: 'exercise',
    pitch: 'half',
    markings: 'plain',
    minAge: 8,
    minutes: 10,
    script: {
      home: { 2: [50, 88], 3: [84, 50], 4: [50, 12], 5: [16, 50], 6: [39, 94] },
      balls: ['h2'],
      cones: [
        [50, 70],
        [69, 50],
        [50, 30],
        [31, 50],
      ],
      steps: [
        { moves: [['ball', 'pass', 'h3']] },
        {
          moves: [
            ['ball', 'pass', 'h4'],
            ['h2', 'run', [90, 62], 0.1],
            ['h6', 'shift', [50, 88]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h5'],
            ['h3', 'run', [61, 7], 0.1],
            ['h2', 'shift', [84, 50]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h6'],
            ['h4', 'run', [10, 38], 0.1],
            ['h3', 'shift', [50, 12]],
          ],
        },
        {
          moves: [
            ['h5', 'run', [39, 94], 0.1],
            ['h4', 'shift', [16, 50]],
          ],
        },
      ],
    },
  },
  {
    key: 'rondo',
    type: 'exercise',
    pitch: 'half',
    markings: 'plain',
    minAge: 9,
    minutes: 12,
    script: {
      home: { 2: [50, 85], 3: [23, 56], 4: [54, 16], 5: [77, 58] },
      away: { 2: [52, 64], 3: [52, 44] },
      balls: ['h2'],
      cones: [
        [23, 15],
        [77, 15],
        [23, 85],
        [77, 85],
      ],
      steps: [
        {
          moves: [
            ['ball', 'pass', 'h3'],
            ['a2', 'run', [36, 66]],
            ['a3', 'shift', [46, 48]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h4'],
            ['h4', 'run', [42, 16]],
            ['a3', 'run', [42, 38]],
            ['a2', 'run', [46, 58]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h5'],
            ['h5', 'shift', [77, 50]],
            ['a3', 'run', [57, 37]],
            ['a2', 'run', [62, 64]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h3'],
            ['h3', 'shift', [23, 48]],
            ['a2', 'shift', [60, 62]],
            ['a3', 'shift', [57, 36]],
          ],
        },
      ],
    },
  },
  {
    key: 'switchBoxes',
    type: 'exercise',
    pitch: 'half',
    markings: 'plain',
    minAge: 10,
    minutes: 15,
    script: {
      home: { 2: [6, 50], 3: [24, 20], 4: [24, 80] },
      away: { 2: [23, 52], 3: [50, 30] },
      neutral: { 2: [94, 50], 3: [76, 20], 4: [76, 80] },
      balls: ['h2'],
      zones: [
        [
          [4, 18],
          [40, 82],
        ],
        [
          [60, 18],
          [96, 82],
        ],
      ],
      steps: [
        {
          moves: [
            ['ball', 'pass', 'h3'],
            ['a2', 'run', [27, 37]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h2'],
            ['a2', 'run', [19, 46]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h4'],
            ['a2', 'run', [22, 60]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'n2'],
            ['a3', 'run', [72, 42]],
            ['a2', 'run', [38, 58]],
          ],
          durationMs: 1500,
        },
        {
          moves: [
            ['ball', 'pass', 'n4'],
            ['a3', 'run', [80, 52]],
            ['a2', 'run', [50, 56]],
          ],
        },
      ],
    },
  },
  {
    key: 'positionalGame',
    type: 'exercise',
    pitch: 'half',
    markings: 'plain',
    minAge: 13,
    minutes: 18,
    script: {
      home: { 2: [14, 72], 3: [14, 30], 4: [86, 70], 5: [86, 30] },
      away: { 2: [40, 74], 3: [55, 66], 4: [36, 38], 5: [64, 38] },
      neutral: { 2: [50, 93], 3: [46, 52], 4: [54, 8] },
      balls: ['n2'],
      zones: [
        [
          [14, 8],
          [86, 93],
        ],
      ],
      steps: [
        {
          moves: [
            ['ball', 'pass', 'h4'],
            ['a3', 'run', [66, 73]],
            ['a2', 'run', [50, 78]],
            ['a5', 'run', [77, 47]],
            ['a4', 'run', [56, 36]],
            ['n3', 'run', [54, 58]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'n3'],
            ['a4', 'shift', [58, 44]],
            ['a2', 'shift', [50, 73]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h3'],
            ['a4', 'run', [42, 32]],
            ['a2', 'run', [34, 62]],
            ['a5', 'run', [62, 42]],
            ['a3', 'run', [56, 70]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'n4'],
            ['n4', 'run', [42, 8]],
            ['a4', 'run', [32, 32]],
            ['a5', 'run', [52, 32]],
          ],
        },
      ],
    },
  },
  {
    key: 'thirdPlayer',
    type: 'exercise',
    pitch: 'half',
    markings: 'plain',
    minAge: 11,
    minutes: 15,
    script: {
      home: { 4: [34, 90], 7: [84, 66], 8: [64, 80], 9: [42, 28] },
      away: { 4: [42, 16] },
      balls: ['h4'],
      cones: [
        [16, 5],
        [94, 5],
        [16, 95],
        [94, 95],
      ],
      miniGoals: [[56, 5, 0]],
      steps: [
        {
          moves: [
            ['ball', 'pass', 'h9'],
            ['h9', 'run', [40, 44]],
            ['a4', 'run', [40, 32]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h8'],
            ['h8', 'run', [55, 64]],
            ['h7', 'run', [80, 46]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h7'],
            ['h7', 'run', [68, 24]],
            ['a4', 'run', [50, 28]],
          ],
        },
        { moves: [['ball', 'shot', [56, 6]]], durationMs: 700 },
      ],
    },
  },
];
