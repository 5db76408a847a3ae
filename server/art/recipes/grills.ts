import {
  chilliFlake,
  coriander,
  curryLeaf,
  garlic,
  greenChilli,
  herbs,
  mint,
  mintSprig,
  pepper,
  pistachio,
  rosePetal,
  saffron,
} from '../parts/garnishes';
import { bananaLeaf, napkin, planks, stone } from '../parts/grounds';
import { chop, chunk, flesh, mince, patty, seekh, skewer, slashed, wholeLeg } from '../parts/meats';
import { capsicum, chutney, limeHalf, limeWedge, onionPetal, onionRing, onions, sheermal } from '../parts/sides';
import { brass, clay, copper, glazed, iron, plate, steel, tray, wood } from '../parts/vessels';
import { around, at, group, row, spread, sprinkle, times } from '../relief/layout';
import { type Piece } from '../relief/scene';

const tikka = chunk(flesh('#7a1a06 #c8460e #ec8c30', 0.68, 0.6), 90, 0);
const malai = chunk(flesh('#b8600e #f0c060 #fae4a8', 0.5, 0.35), 98, 0.15);
const tandoori = slashed(flesh('#661006 #b8300c #e46c22', 0.66, 0.6), '#f4a858', 3);
const friedChicken = chunk(flesh('#5c0e04 #b02c0a #e46a1c', 0.4, 1), 68, 0.3);
const chickenSeekh = seekh(mince('#6e260a #c06820 #e8a448', 0.62, 7), 340);
const muttonSeekh = seekh(mince('#401408 #963c14 #cc7430', 0.72, 9), 335);
const galouti = patty(mince('#401808 #90461a #c47c38', 0.6));
const ribChop = chop(flesh('#441406 #a44414 #dc8834', 0.58, 0.35));

const boneUp = at(14, 110, -90, ribChop);
const boneDown = at(-14, -110, 90, ribChop);

const threaded = (meat: Piece): Piece =>
  group(skewer(400), row(82, 0, [meat, capsicum, meat, onionPetal, meat, capsicum, meat]));

export const grills: Record<string, Piece[]> = {
  'chicken-tikka': [
    stone('#1a2c30 #36504e'),
    at(-480, 335, 20, napkin('#d8a22a', '#7a2a14')),
    plate(glazed('#f0e6d2', '#2a5a6a'), 435),
    at(0, 0, -28, row(0, 196, times(3, threaded(tikka)))),
    at(465, 300, 0, chutney(copper)),
    at(-460, -305, 0, onions),
    at(150, 300, -25, limeWedge),
    at(-150, -320, 0, limeHalf),
    sprinkle(60, 340, herbs),
    spread(4, 250, coriander),
  ],
  'chicken-seekh-kebab': [
    stone('#1c4468 #3a6c94'),
    at(
      0,
      0,
      -18,
      tray(glazed('#f2e9d6', '#a8502a'), 480, 360, 150, 18),
      at(0, -55, 0, row(0, 128, times(4, chickenSeekh))),
    ),
    at(-70, 280, 0, onions),
    at(90, 225, -20, limeWedge),
    at(340, 215, 0, chutney(clay)),
    at(-370, 110, 0, mintSprig),
    sprinkle(60, 300, herbs),
    spread(4, 200, coriander),
  ],
  'tandoori-chicken': [
    planks('#8a5a30 #c0905a'),
    at(480, -325, 20, napkin('#ece0c8', '#28506e')),
    plate(iron, 445),
    at(-250, -225, 0, onions),
    at(260, 225, 0, onions),
    at(-15, -140, -14, wholeLeg(tandoori)),
    at(15, 140, 166, wholeLeg(tandoori)),
    at(-475, 300, 0, chutney(brass)),
    at(225, -270, 0, limeHalf),
    at(-200, 265, 30, limeWedge),
    sprinkle(55, 330, herbs),
    spread(5, 240, coriander),
  ],
  'chicken-malai-tikka': [
    stone('#a85850 #d08878'),
    at(480, 325, -20, napkin('#f2e8d4', '#2c5a48')),
    plate(glazed('#17403a', '#c9a050'), 430),
    at(0, 0, 12, around(7, 222, at(0, 0, 60, malai))),
    malai,
    at(-470, -295, 0, chutney(brass)),
    at(-465, 305, 0, onions),
    at(470, -295, 0, limeHalf),
    at(0, 0, 38, around(3, 320, mintSprig)),
    sprinkle(90, 300, pepper),
    sprinkle(40, 300, chilliFlake),
    sprinkle(55, 300, herbs),
  ],
  'chicken-65': [
    stone('#c48c14 #e8b838'),
    at(-480, -325, 25, napkin('#22405e', '#eadfc8')),
    plate(steel, 432),
    bananaLeaf(372, 372, 2),
    spread(22, 275, friedChicken),
    spread(7, 150, friedChicken),
    spread(13, 270, curryLeaf),
    spread(3, 210, greenChilli),
    sprinkle(16, 240, garlic),
    at(265, 255, -40, limeWedge),
    at(470, -285, 0, onions),
    at(-470, 305, 0, limeHalf),
  ],
  'mutton-seekh-kebab': [
    stone('#1c2226 #3c4448'),
    at(
      0,
      0,
      22,
      tray(wood, 520, 370, 50),
      bananaLeaf(440, 320),
      at(0, -40, 0, row(0, 132, times(4, group(skewer(420), muttonSeekh)))),
    ),
    at(-60, 275, 0, onions),
    at(100, 310, 0, limeHalf),
    at(-345, 235, 0, chutney(copper)),
    sprinkle(55, 300, herbs),
    spread(5, 220, mint),
  ],
  'mutton-galouti-kebab': [
    stone('#123a2c #28624a'),
    at(-480, 325, 25, napkin('#7a1c38', '#e8c470')),
    at(490, -305, 0, sheermal),
    plate(glazed('#f2e8d2', '#b08830'), 432),
    at(
      0,
      0,
      10,
      around(6, 246, group(galouti, sprinkle(9, 55, pistachio), sprinkle(5, 45, saffron), at(25, -20, 0, mint))),
    ),
    chutney(brass),
    at(0, 0, 40, around(6, 345, sprinkle(2, 22, rosePetal))),
    at(465, 305, 0, onions),
    at(-470, -295, 0, limeHalf),
  ],
  'mutton-chops': [
    planks('#3c4c58 #6a7e88'),
    at(480, 325, 20, napkin('#a8341e', '#f0e0c4')),
    at(
      0,
      0,
      12,
      tray(glazed('#ece0c8', '#4a2c1a'), 505, 385, 220, 18),
      row(156, 0, [boneUp, boneDown, boneUp, boneDown, boneUp]),
    ),
    at(-130, 290, 0, limeHalf),
    at(-455, -300, 0, chutney(copper)),
    at(120, 290, 0, mintSprig),
    at(385, -180, 0, sprinkle(4, 25, onionRing)),
    sprinkle(120, 340, pepper),
    sprinkle(70, 340, herbs),
    spread(4, 220, coriander),
  ],
};
