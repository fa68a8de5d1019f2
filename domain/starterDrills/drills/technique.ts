import type { DrillDefinition } from '../DrillDefinition';

export const TECHNIQUE_DRILLS: readonly DrillDefinition[] = [
  {
    key: 'gates',
    type: 'exercise',
    pitch: 'half',
    markings: 'plain',
    minAge: 5,
    maxAge: 9,
    minutes: 8,
    script: {
      home: { 2: [19, 50], 3: [81, 12], 4: [66, 88] },
      balls: ['h2', 'h3', 'h4'],
      cones: [
        [12, 31],
        [26, 31],
        [50, 3],
        [50, 21],
        [74, 31],
        [88, 31],
        [74, 69],
        [88, 69],
        [50, 79],
        [50, 97],
        [12, 69],
        [26, 69],
      ],
      steps: [
        {
          moves: [
            ['h2', 'dribble', [19, 12]],
            ['h3', 'dribble', [81, 50]],
            ['h4', 'dribble', [19, 88]],
          ],
          durationMs: 2000,
        },
        {
          moves: [
            ['h2', 'dribble', [68, 12]],
            ['h3', 'dribble', [81, 88]],
            ['h4', 'dribble', [19, 50]],
          ],
          durationMs: 2000,
        },
        {
          moves: [
            ['h2', 'dribble', [81, 50], -0.25],
            ['h3', 'dribble', [34, 88]],
            ['h4', 'dribble', [19, 12]],
          ],
          durationMs: 2000,
        },
      ],
    },
  },
  {
    key: 'river',
    type: 'exercise',
    pitch: 'half',
    markings: 'plain',
    minAge: 5,
    maxAge: 9,
    minutes: 8,
    script: {
      home: { 2: [22, 92], 3: [50, 93], 4: [80, 86] },
      away: { 2: [36, 50], 3: [64, 50] },
      balls: ['h2', 'h3', 'h4'],
      cones: [
        [4, 6],
        [96, 6],
        [4, 98],
        [96, 98],
      ],
      zones: [
        [
          [4, 38],
          [96, 62],
        ],
      ],
      steps: [
        {
          moves: [
            ['h2', 'dribble', [24, 76]],
            ['h3', 'dribble', [46, 76]],
            ['a2', 'run', [26, 56]],
            ['a3', 'run', [47, 56]],
          ],
        },
        {
          moves: [
            ['h4', 'dribble', [82, 18]],
            ['h3', 'dribble', [58, 78]],
            ['h2', 'dribble', [14, 80]],
            ['a3', 'run', [70, 48]],
            ['a2', 'run', [52, 54]],
          ],
          durationMs: 1600,
        },
        {
          moves: [
            ['h2', 'dribble', [18, 18]],
            ['a2', 'run', [30, 48]],
          ],
          durationMs: 1600,
        },
        {
          moves: [
            ['h3', 'dribble', [50, 18]],
            ['a3', 'run', [62, 44]],
            ['a2', 'run', [38, 44]],
          ],
          durationMs: 1600,
        },
      ],
    },
  },
  {
    key: 'twoGoals',
    type: 'exercise',
    pitch: 'half',
    markings: 'plain',
    minAge: 7,
    maxAge: 12,
    minutes: 12,
    script: {
      home: { 2: [50, 88], 3: [62, 95] },
      away: { 2: [50, 14], 3: [61, 6] },
      balls: ['a2'],
      cones: [
        [8, 7],
        [92, 7],
        [8, 93],
        [92, 93],
      ],
      miniGoals: [
        [21, 7, 0],
        [79, 7, 0],
      ],
      steps: [
        {
          moves: [
            ['ball', 'pass', 'h2'],
            ['a2', 'run', [43, 40], 0.15],
          ],
        },
        {
          moves: [
            ['h2', 'dribble', [36, 66]],
            ['a2', 'run', [33, 44]],
          ],
        },
        {
          moves: [
            ['h2', 'dribble', [72, 44], 0.15],
            ['a2', 'run', [50, 42]],
          ],
        },
        {
          moves: [
            ['ball', 'shot', [79, 8]],
            ['a2', 'run', [62, 32]],
          ],
          durationMs: 700,
        },
      ],
    },
  },
  {
    key: 'halfTurn',
    type: 'exercise',
    pitch: 'half',
    markings: 'plain',
    minAge: 9,
    maxAge: 14,
    minutes: 12,
    script: {
      home: { 2: [8, 50], 3: [54, 54], 4: [92, 54] },
      away: { 2: [63, 58] },
      balls: ['h2'],
      cones: [
        [28, 14],
        [74, 14],
        [28, 86],
        [74, 86],
      ],
      steps: [
        {
          moves: [
            ['h3', 'run', [42, 32]],
            ['a2', 'run', [54, 50]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h3'],
            ['a2', 'shift', [48, 46]],
          ],
        },
        {
          moves: [
            ['h3', 'dribble', [62, 28]],
            ['a2', 'shift', [56, 46]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'h4'],
            ['h4', 'run', [92, 40]],
            ['a2', 'shift', [64, 46]],
          ],
        },
      ],
    },
  },
  {
    key: 'keeperAngles',
    type: 'exercise',
    pitch: 'half',
    markings: '7v7',
    minAge: 8,
    minutes: 10,
    script: {
      home: { 1: [42, 13] },
      neutral: { 2: [18, 52], 3: [50, 70], 4: [82, 52] },
      balls: ['n2'],
      steps: [
        {
          moves: [
            ['ball', 'pass', 'n3'],
            ['h1', 'run', [50, 16]],
          ],
        },
        {
          moves: [
            ['ball', 'pass', 'n4'],
            ['h1', 'run', [58, 13]],
          ],
        },
        { moves: [['ball', 'shot', 'h1']], durationMs: 600 },
        { moves: [['ball', 'pass', 'n2']] },
        {
          moves: [
            ['ball', 'pass', 'n3'],
            ['h1', 'run', [50, 16]],
          ],
        },
      ],
    },
  },
];
