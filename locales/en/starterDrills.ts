export const starterDrills = {
  headings: { setup: 'Set-up', coachingPoints: 'Coaching points', progression: 'Progression' },
  ageRange: 'U{{minAge}}–U{{maxAge}}',
  agesFrom: 'U{{minAge}} and up',
  playerCount: '{{count}} players',
  themes: {
    technique: 'Technique',
    possession: 'Passing and possession',
    finishing: 'Finishing',
    defending: 'Defending and pressing',
    setPieces: 'Set pieces',
    teamShapes: 'Team shapes',
  },
  drills: {
    gates: {
      name: 'Dribbling gates',
      setup:
        'Scatter six gates, each 2 m wide, over a 20 × 15 m area. Everyone has a ball and dribbles through as many gates as they can in a minute, never the same gate twice in a row.',
      points: [
        'Small touches near a gate, a bigger one out of it.',
        'Look up to find a gate that is free.',
        'Use both feet, inside and outside.',
      ],
      progression: 'Turn back inside each gate with a drag-back, then try to beat your score.',
    },
    river: {
      name: 'Cross the river',
      setup:
        'Mark a river 5 m deep across a 20 × 20 m area. Two crocodiles must stay in it. Everyone else has a ball and scores a point for reaching the far bank.',
      points: [
        'Creep up with the ball close, and watch the crocodiles.',
        'Go when they are busy with someone else.',
        'Once you go, go at full speed.',
      ],
      progression: 'Anyone who is tackled becomes a crocodile too.',
    },
    twoGoals: {
      name: '1v1 to two goals',
      setup:
        'Put two mini goals at one end of a 15 × 15 m area. The defender passes to the attacker and closes down. The attacker scores in either goal. Swap queues after each turn.',
      points: [
        'Take the first touch forward, towards one goal.',
        'Sell the fake with your shoulders and eyes.',
        'Cut away when the defender leans, and accelerate.',
      ],
      progression:
        'Allow six seconds. A defender who wins the ball scores by dribbling over the far line.',
    },
    halfTurn: {
      name: 'Receive on the half-turn',
      setup:
        'Two end players stand 24 m apart, with a 12 m box between them. The middle player loses a half-pace defender, receives, and plays on to the far end. Change roles every 90 seconds.',
      points: [
        'Check your shoulder before the pass is played.',
        'Come short at an angle, so that you see both ends.',
        'Let the ball run across you to the back foot.',
      ],
      progression:
        'The defender plays at full pace. When marked tightly, set the ball back and move again.',
    },
    keeperAngles: {
      name: 'Goalkeeper: move with the ball',
      setup:
        'Three servers stand in an arc outside the penalty area and pass between them. Any of them may shoot. After a save, the goalkeeper throws to the server furthest away.',
      points: [
        'Stay on the line from the ball to the middle of the goal.',
        'Shuffle while the ball travels, without crossing your feet.',
        'Be still and balanced as the shot is struck.',
      ],
      progression: 'Servers shoot first time, and the other two follow in for the rebound.',
    },
    passingDiamond: {
      name: 'Pass and follow diamond',
      setup:
        'Set four cones in a diamond with 12 m sides. One player stands outside each cone, and two at the start. Pass to the next player, then run to their cone.',
      points: [
        'Step away from the cone before you receive.',
        'Pass to the foot furthest from you.',
        'Point the first touch at the next player.',
      ],
      progression: 'Change direction on a call, then add a second ball at the opposite cone.',
    },
    rondo: {
      name: 'Rondo 4v2: find the split',
      setup:
        'Four players keep the ball on the sides of a 10 m square against two inside. A pass between the defenders scores a point. Whoever loses the ball goes in the middle.',
      points: [
        'Move along your side, so the ball always has a left and a right.',
        'Short passes pull the defenders apart.',
        'Look for the far player before the ball arrives.',
      ],
      progression: 'Allow two touches, then shrink the square to 8 m.',
    },
    switchBoxes: {
      name: 'Keep it, then switch it',
      setup:
        'Mark two 10 m boxes, 6 m apart, with three players in each. One defender presses and the other waits between the boxes. After three passes, play across; the waiting defender then presses.',
      points: [
        'Make a triangle that fills the box.',
        'Open your body to see the far box.',
        'Hit the switch firmly, to the player furthest from the defender.',
      ],
      progression: 'The waiting defender may intercept the switch.',
    },
    positionalGame: {
      name: 'Positional game 4v4+3',
      setup:
        'Use a 22 × 18 m area. The team with the ball takes the sides and plays with three neutrals: one at each end and one in the middle. Going from end to end scores. On a turnover, the teams swap places.',
      points: [
        'The middle player stays between defenders, never behind one.',
        'Draw them to one side, then leave by the other.',
        'Close in at once when you lose the ball.',
      ],
      progression: 'A point counts only when the ball has gone through the middle player.',
    },
    thirdPlayer: {
      name: 'Up, back and through',
      setup:
        'In a 25 × 30 m area, the deepest player passes up to a marked striker. The striker sets the ball back to a midfielder, who plays the winger through to a mini goal. Move up one position each turn.',
      points: [
        'The striker comes short and brings the defender along.',
        'Cushion the lay-off for a first-time pass.',
        'The third player runs as the ball is set, not before.',
      ],
      progression:
        'Add a defender who tracks the winger, and let the striker turn when there is room.',
    },
    wallPass: {
      name: 'One-two and shoot',
      setup:
        'Start near halfway, with a defender outside the penalty area and a marked striker to one side. Dribble at the defender, pass to the striker, run round the other side and finish the return.',
      points: [
        'Get close enough to fix the defender before you pass.',
        'Sprint as the ball leaves your foot.',
        'Shoot low, across the goalkeeper.',
      ],
      progression: 'Let the defender tackle, and let the attacker fake the pass and go alone.',
    },
    overlap: {
      name: 'Overlap and cut-back',
      setup:
        'A winger and full-back attack one defender on the flank. A striker and midfielder wait in the middle against one centre-back. Work both sides in turn.',
      points: [
        'The winger drives inside to open the outside lane.',
        'The striker’s near-post run takes the centre-back away.',
        'The midfielder arrives late for the cut-back.',
      ],
      progression: 'Add a defending midfielder who chases back after the first pass.',
    },
    twoAgainstOne: {
      name: '2v1 to goal',
      setup:
        'Two attackers start 25 m from goal in a channel 20 m wide, against a defender and a goalkeeper. Whoever shoots defends next.',
      points: [
        'Dribble at the defender until they commit.',
        'Without the ball, stay wide and onside.',
        'Follow the shot in for a rebound.',
      ],
      progression: 'A second defender chases from behind after three seconds.',
    },
    counterAttack: {
      name: '3v2 counter-attack',
      setup:
        'Three attackers break from halfway against two defenders and a goalkeeper. A third defender starts behind them and recovers. Allow ten seconds to score.',
      points: [
        'Carry the ball through the middle, with a runner each side.',
        'Release the pass when a defender steps out.',
        'The far runner keeps going to the back post.',
      ],
      progression: 'Defenders who win the ball score by dribbling over halfway.',
    },
    crossing: {
      name: 'Three runs for the cross',
      setup:
        'A midfielder finds the winger, who drives to the side of the penalty area and crosses. Three attackers run in against two centre-backs: near post, far post and penalty spot.',
      points: [
        'Hold your run until the winger looks up.',
        'The near-post runner goes first, across the defender.',
        'Finish first time, down and on target.',
      ],
      progression:
        'Add a full-back against the winger, so the cross must come early or after a dribble.',
    },
    showOutside: {
      name: 'Defend 1v1: show them outside',
      setup:
        'An attacker runs at goal from halfway, between the cones. The defender steers them into the marked lane, and scores by winning the ball and dribbling out.',
      points: [
        'Close down fast, and slow for the last few steps.',
        'Stand side-on, blocking the way to goal.',
        'Be patient, and step in on a heavy touch.',
      ],
      progression: 'Start the defender level with the attacker, so they must recover first.',
    },
    pressureAndCover: {
      name: 'Pressure and cover 2v2',
      setup:
        'Two defenders guard two mini goals in a 20 × 18 m area. They score by winning the ball and dribbling over the far line. Change pairs after each attack.',
      points: [
        'The nearer player presses, and calls it.',
        'The partner covers at an angle, a few steps behind.',
        'Swap jobs while the pass travels.',
      ],
      progression: 'Play 3v3, where the third defender tucks in to balance.',
    },
    backFour: {
      name: 'Back four: slide and step',
      setup:
        'A back four and goalkeeper defend half a pitch against two wingers, a striker and a playmaker. Walk through the shape first, then play live.',
      points: [
        'The nearest defender presses and the other three tuck in.',
        'Keep about 10 m between neighbours.',
        'Step up together when the ball goes backwards.',
      ],
      progression: 'Add two attacking midfielders, and a holding midfielder in front of the four.',
    },
    pressingTrap: {
      name: 'Touchline pressing trap',
      setup:
        'Play 11v11 from the opponents’ goal kicks, pressing in a 4-4-2. Allow the pass to the full-back, then close every way out of the marked zone. A goal within ten seconds of winning the ball counts double.',
      points: [
        'The first striker curves the run to cut off the goalkeeper.',
        'The second striker marks the holding midfielder.',
        'The winger blocks the line, and the near midfielder jumps on the pass inside.',
      ],
      progression: 'Let the goalkeeper kick long, so the back line must judge when to drop.',
    },
    counterPress: {
      name: 'Five seconds to win it back',
      setup:
        'Five players keep the ball from three in a 20 × 18 m area. When they lose it, they have five seconds to win it back. The three score by completing two passes.',
      points: [
        'The nearest two go straight to the ball.',
        'The others block passes rather than chase.',
        'Play the first pass out of the crowd, and spread out again.',
      ],
      progression: 'Play 6v4, with mini goals outside the area for the four to hit.',
    },
    nearPostCorner: {
      name: 'Near-post flick-on',
      setup:
        'Three attackers start on the edge of the area, one waits for a clearance and one stays back. The taker aims at the near corner of the goal area. Follow your association’s heading limits.',
      points: [
        'Drive the corner flat, at head height.',
        'The first runner gets in front and only glances the ball.',
        'The far runner peels away, then attacks the back post.',
      ],
      progression: 'Add a second signal, for a low ball to the edge of the area.',
    },
    shortCorner: {
      name: 'Short corner 2v1',
      setup:
        'One player comes short to the taker. The taker passes, loops round behind them and takes the return for a cross from a better angle.',
      points: [
        'Play quickly, before a second defender comes out.',
        'The taker runs behind the ball to stay onside.',
        'Runners wait until the return pass is played.',
      ],
      progression:
        'If the defender follows the taker, the short player turns and drives along the goal line.',
    },
    zonalCorner: {
      name: 'Defending a corner: zone and block',
      setup:
        'Three strong players guard the goal area, with one player in front of them. Two more block the runners, one holds the edge of the area and one stays up. Follow your association’s heading limits.',
      points: [
        'Stand open, seeing both the ball and the runners.',
        'Attack the ball in your zone, and clear it high and wide.',
        'Push out together after the clearance.',
      ],
      progression: 'Mix in short corners, and agree which two players go out.',
    },
    freeKick: {
      name: 'Free kick round the wall',
      setup:
        'Two players stand over a free kick 25 m out. The first runs past the ball as if to shoot, and carries on round the wall. The second slips the ball through for a low pass across goal.',
      points: [
        'Make the dummy run look like a real run-up.',
        'Pass before the runner goes beyond the wall.',
        'Strikers stay onside until the ball is played across.',
      ],
      progression: 'If a defender leaves the wall to follow the runner, shoot through the gap.',
    },
    throwIn: {
      name: 'Throw-in: come short, go long',
      setup:
        'Take throw-ins in the attacking half, with three receivers against three markers. The winger comes short to empty the space down the line. The striker runs into it and lays the ball inside.',
      points: [
        'The first run is a decoy, so call loudly for the ball.',
        'Throw to feet, for an easy first touch.',
        'The thrower steps on at once to offer a pass.',
      ],
      progression: 'Allow five seconds for each throw, and let the markers swap players.',
    },
    diamond: {
      name: '5v5 diamond: make the pitch big',
      setup:
        'Play 5v5 with a defender, two wide players and a striker. Restart from the goalkeeper, so that players see the diamond open each time. Give everyone a turn in each position.',
      points: [
        'When we have the ball, go wide and go long.',
        'One player always stays behind the ball.',
        'When we lose it, come back close together.',
      ],
      progression: 'A goal counts double when both wide players have touched the ball.',
    },
    playingOut: {
      name: '7v7 2-3-1: playing out',
      setup:
        'Play 7v7 from your own goal kicks. Opponents wait until the first pass is played. Carrying the ball over halfway scores a point.',
      points: [
        'Defenders split wider than the penalty area.',
        'Wide players stand on the touchline, facing in.',
        'If one side is shut, go back through the goalkeeper.',
      ],
      progression:
        'Let a second opponent press the defenders, and look for the central midfielder.',
    },
    switchingPlay: {
      name: '9v9 3-2-3: switch the play',
      setup:
        'Play 9v9, starting with a winger whose side is crowded. Move the ball back and round through the defenders to the far winger.',
      points: [
        'The far winger stays wide and waits.',
        'Defenders drop a few steps to make the pass safe.',
        'Use two touches, so the ball beats the opponents across.',
      ],
      progression: 'Switch through a midfielder, which saves a pass.',
    },
    buildUp: {
      name: '4-3-3 into 3-2-5',
      setup:
        'Rehearse without opponents from the goalkeeper. The left-back steps into midfield and the other defenders form a three. Both attacking midfielders push into the marked channels.',
      points: [
        'Five players fill five lanes across the front.',
        'The two in midfield stay behind the ball, ready for a counter.',
        'When a midfielder turns between the lines, the winger runs behind.',
      ],
      progression: 'Add six defenders, then play 11v11.',
    },
    midBlock: {
      name: '4-4-2 mid-block',
      setup:
        'Play 11v11, with your strikers starting just beyond halfway. Let the centre-backs have the ball, shut the middle, and press when it goes wide.',
      points: [
        'Keep about 30 m from strikers to defenders.',
        'One striker goes to the ball while the other screens the holding midfielder.',
        'Slide across as the pass travels, and step up on a back pass.',
      ],
      progression: 'After winning the ball, score within twelve seconds.',
    },
  },
} as const;
