export const ridingRules = {
  title: 'Rules',
  subtitle: 'Tap a rule to see why',
  note: "These rules do not replace local law, your owner's manual or a first aid course.",
  groups: {
    preparation: {
      title: 'Preparation and fuel',
      rules: {
        plan: {
          title: 'Ride with company and leave your plan with someone',
          reason:
            'A breakdown that takes two vehicles ten minutes can leave a lone rider out for the night. Give someone at home your route and the time at which they should call 112, so that a search starts in the right place.',
        },
        protection: {
          title: 'Wear the helmet or the belt, even for a short hop',
          reason:
            'A rollover needs no speed, only a rut or a slope. Wear a helmet and eye protection on anything open, buckle up in a buggy or 4x4, and keep your arms inside: a hand cannot stop a falling vehicle.',
        },
        fuel: {
          title: 'A third of the fuel out, a third back, a third spare',
          reason:
            'Mud, sand and deep snow can double consumption, and a detour adds distance that you never planned. Plan for the vehicle with the shortest range, and refuel with the engine off, well away from the fire.',
        },
        inspection: {
          title: 'Check the vehicle before every start',
          reason:
            'Oil, coolant, brakes, tyres, wheel nuts and the winch take five minutes in the yard. The same fault forty kilometres into the forest costs the whole group its day.',
        },
        sobriety: {
          title: 'No alcohol until the keys are put away',
          reason:
            'Alcohol takes balance and judgement before you feel it, and in the cold it makes you lose heat faster. A heavy evening still counts the next morning.',
        },
      },
    },
    convoy: {
      title: 'In the convoy',
      rules: {
        order: {
          title: 'Stay between the leader and the sweep',
          reason:
            'The leader knows the route and the sweep knows that nobody is left behind. Once you pass one or drop behind the other, the count is wrong and nobody is looking for you. Agree on signals and a radio channel before you start.',
        },
        riderBehind: {
          title: 'You answer for the rider behind you',
          reason:
            'Wait at every fork until they have seen which way you went. If they disappear, stop: the rider ahead will stop for you in turn, and the whole convoy halts without a radio.',
        },
        distance: {
          title: 'Leave room to stop, and take obstacles one at a time',
          reason:
            'Dust and snow hide a vehicle that has stopped ahead. On a climb, a descent or a ford, wait until the rider in front is clear, because they may roll back or need another try.',
        },
        pace: {
          title: 'Ride your own pace and walk what you cannot see',
          reason:
            'Chasing a faster rider takes you into obstacles that you have had no time to read. Look over a blind crest on foot, take slopes straight up or down, and ask for help or a detour when in doubt.',
        },
        roadCrossing: {
          title: 'Stop and look for yourself at every road or railway',
          reason:
            'The gap that was enough for the rider ahead may be gone for you, and drivers do not expect anyone to come out of the forest. Stop fully and cross at a right angle; the group will wait on the other side. Cross railways only at level crossings.',
        },
        lost: {
          title: 'If you lose the group, stay where you are',
          reason:
            'The group will come back along its own track. If you go looking for it, you leave that track and burn the fuel you need. Park where you can be seen, keep warm and call on the radio.',
        },
      },
    },
    recovery: {
      title: 'Recovery and winching',
      rules: {
        wheelspin: {
          title: 'Stop as soon as you are stuck',
          reason:
            'Spinning wheels or a spinning track dig you in to the frame and burn the belt or the clutch. Get off, look, dig, and let one person direct the recovery so that the driver hears one voice.',
        },
        towBall: {
          title: 'Never pull from a tow ball',
          reason:
            'A tow ball is not built for a shock load. It can shear off and fly through a windscreen with enough force to kill. Use rated recovery points and shackles, and never join two straps with a steel shackle.',
        },
        loadedLine: {
          title: 'Keep clear of a loaded line',
          reason:
            'A line that breaks whips back faster than anyone can duck. Hang a damper on it, move everyone at least one and a half line lengths away, and never step over it once it is hooked up.',
        },
        winch: {
          title: 'Winch in gloves, with a tree strap and short pulls',
          reason:
            'A bare line kills the tree and damages itself, and the fairlead takes fingers. Put a wide strap low on a sound trunk, leave at least five turns on the drum (more for synthetic rope), and pause to let the motor cool. Never snatch with a winch line.',
        },
      },
    },
    water: {
      title: 'Water and ice',
      rules: {
        ford: {
          title: 'Check a ford before you drive it',
          reason:
            'Water hides holes, logs and a soft bottom, and a ford changes after every rain. Probe it with a pole, know the height of your air intake, and find the exit first. If the current is too strong to wade, it is too strong to drive.',
        },
        drownedEngine: {
          title: 'Do not restart an engine that stalled in water',
          reason:
            'Water does not compress, so one turn of the starter can bend a connecting rod. Tow the vehicle out, drain the airbox, turn the engine over with the plugs removed, and change the oil if it looks milky.',
        },
        ice: {
          title: 'Measure the ice instead of trusting old tracks',
          reason:
            'Currents, springs and river mouths thin the ice from below. A snowmobile or ATV needs about 20 cm of clear ice and a 4x4 about 40 cm; double that for white ice, and stay off in a thaw. Drill as you go, spread out, unbuckle and use official crossings where they exist.',
        },
        throughIce: {
          title: 'If you go through, climb out the way you came',
          reason:
            'That ice held you a moment ago. Leave the vehicle, get your breathing under control, kick until you lie flat, pull yourself out with ice picks and roll away. Help others with a rope or a pole, lying down and far from the edge.',
        },
      },
    },
    weather: {
      title: 'Weather',
      rules: {
        turnaround: {
          title: 'Set a turnaround time and keep it',
          reason:
            'Darkness, tiredness and cold arrive together, just when the trail back is at its worst. Decide in the morning when you will turn round, and turn earlier for fog, a blizzard or a storm. In thunder, get off ridges and open water.',
        },
        overnight: {
          title: 'Pack for a night you did not plan',
          reason:
            'Wet clothes and wind cause hypothermia well above freezing. Carry dry layers, a way to light a fire, food and a headlamp in a dry bag. Never sleep in a vehicle with the engine running: exhaust gas kills without a smell to warn you.',
        },
        avalanche: {
          title: 'In the mountains, carry a beacon, probe and shovel',
          reason:
            'A buried rider has about fifteen minutes, so only companions can help in time. Read the avalanche forecast, practise with the gear and wear it on your body. Cross steep slopes one at a time, and never park below one.',
        },
      },
    },
    firstAid: {
      title: 'First aid',
      rules: {
        bleeding: {
          title: 'Carry a first aid kit and learn to stop bleeding',
          reason:
            'Heavy bleeding kills in minutes, and help is hours away. Press hard on the wound; if a limb keeps bleeding, put a tourniquet above the wound and note the time. Keep the kit within reach, and take a course before you need it.',
        },
        crash: {
          title: 'After a crash, do not rush to move the rider',
          reason:
            'Movement can worsen a spinal injury. Stop the engine, warn those behind, check breathing and keep the rider warm. Move them or remove the helmet only to escape danger or to keep them breathing. If they are unresponsive and not breathing normally, start CPR.',
        },
        emergencyCall: {
          title: 'Call 112 early and give your coordinates first',
          reason:
            'Rescuers need hours to reach you, and the signal may last only seconds. 112 works through any operator in range, but not where there is no network at all, so take a satellite messenger on remote routes and register them with the rescue service.',
        },
      },
    },
    land: {
      title: 'Land and wildlife',
      rules: {
        trail: {
          title: 'Stay on existing tracks, where riding is allowed',
          reason:
            'A single rut across tundra or a bog can last for decades, and every detour widens the trail. Keep out of reserves, crops and young forest, and check for seasonal closures. Damage is how routes get closed for everyone.',
        },
        litter: {
          title: 'Leave no rubbish, oil or embers',
          reason:
            'Spilled oil poisons a stream, and a hot exhaust or a forgotten fire can burn a forest. Carry everything out, never park on dry grass, respect fire bans, and drown a campfire until it is cold to the touch.',
        },
        animals: {
          title: 'Give animals room, and never chase or feed them',
          reason:
            'Running through deep snow costs an animal energy that it cannot replace, and a cornered moose or bear will charge. Stop and let it leave. Keep food sealed and away from tents: a fed bear comes back to the next camp.',
        },
      },
    },
    etiquette: {
      title: 'Etiquette',
      rules: {
        slowDown: {
          title: 'Slow right down for people, horses and villages',
          reason:
            'Your dust, noise and stones are all that most people will ever know of riders. Pass at walking pace, stop the engine for horses, keep off ski tracks and leave gates as you found them.',
        },
        help: {
          title: 'Give way, and stop for anyone in trouble',
          reason:
            'A vehicle that is climbing may not get going again, so let it through, and show oncoming riders how many follow you. Ask anyone who has stopped whether they need help: you may be the only one to pass that day.',
        },
      },
    },
  },
};
