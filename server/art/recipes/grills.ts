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

const tikka = chunk(flesh('#8e1c06 #d8480e #f28a2c', 0.68, 0.6), 80, 0);
const malai = chunk(flesh('#b06a1e #ecc478 #faecc4', 0.48, 0.35), 80, 0);
const tandoori = slashed(flesh('#7a1006 #c82c0c #ec6420', 0.66, 0.6), '#f0b070', 4);
const friedChicken = chunk(flesh('#6e0e04 #bc240a #e8561a', 0.25, 1), 56, 0.3);
const chickenSeekh = seekh(mince('#7a300c #c8742a #e8a850', 0.55, 7), 290);
const muttonSeekh = seekh(mince('#38160a #7a3a18 #a8602c', 0.55, 8), 300);
const galouti = patty(mince('#421c0c #824420 #b07038', 0.45));
const ribChop = chop(flesh('#3e1408 #8a3a14 #c06c2c', 0.62, 0.6));

const threaded = (meat: Piece): Piece =>
  group(skewer(430), row(82, 0, [meat, capsicum, meat, onionPetal, meat, capsicum, meat]));

export const grills: Record<string, Piece[]> = {
  'chicken-tikka': [
    stone('#1a2c30 #36504e'),
    at(-520, 340, 20, napkin('#d8a22a', '#7a2a14')),
    plate(glazed('#f0e6d2', '#2a5a6a'), 435),
    at(0, 0, -28, row(0, 182, times(3, threaded(tikka)))),
    at(505, 305, 0, chutney(copper)),
    at(-500, -310, 0, onions),
    at(150, 305, -25, limeWedge),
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
      at(0, -50, 0, row(0, 116, times(4, chickenSeekh))),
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
    at(520, -330, 20, napkin('#ece0c8', '#28506e')),
    plate(iron, 440),
    spread(34, 310, onionRing),
    at(-15, -135, -14, wholeLeg(tandoori)),
    at(15, 135, 166, wholeLeg(tandoori)),
    at(-515, 305, 0, chutney(brass)),
    at(270, -235, 0, limeHalf),
    at(-230, 240, 30, limeWedge),
    sprinkle(55, 330, herbs),
    spread(5, 240, coriander),
  ],
  'chicken-malai-tikka': [
    stone('#a85850 #d08878'),
    at(520, 330, -20, napkin('#f2e8d4', '#2c5a48')),
    plate(glazed('#17403a', '#c9a050'), 430),
    at(0, 0, 12, around(7, 228, malai)),
    at(0, 0, 40, around(2, 70, malai)),
    at(-510, -300, 0, chutney(brass)),
    at(-505, 310, 0, onions),
    at(510, -300, 0, limeHalf),
    at(0, 0, 38, around(3, 325, mintSprig)),
    sprinkle(90, 300, pepper),
    sprinkle(40, 300, chilliFlake),
    sprinkle(55, 300, herbs),
  ],
  'chicken-65': [
    stone('#c48c14 #e8b838'),
    at(-520, -330, 25, napkin('#22405e', '#eadfc8')),
    plate(steel, 432),
    bananaLeaf(372, 372, 2),
    spread(24, 255, friedChicken),
    spread(8, 140, friedChicken),
    spread(13, 270, curryLeaf),
    spread(3, 210, greenChilli),
    sprinkle(16, 240, garlic),
    at(240, 235, -40, limeWedge),
    at(510, -290, 0, onions),
    at(-510, 310, 0, limeHalf),
  ],
  'mutton-seekh-kebab': [
    stone('#22282c #444c50'),
    at(0, 0, 22, tray(wood, 490, 350, 50), at(0, -40, 0, row(0, 122, times(4, group(skewer(410), muttonSeekh))))),
    at(-60, 275, 0, onions),
    at(100, 310, 0, limeHalf),
    at(-350, 215, 0, chutney(copper)),
    at(505, -320, 0, spread(2, 40, greenChilli)),
    sprinkle(55, 300, herbs),
    spread(5, 220, mint),
  ],
  'mutton-galouti-kebab': [
    stone('#123a2c #28624a'),
    at(-520, 330, 25, napkin('#7a1c38', '#e8c470')),
    at(530, -310, 0, sheermal),
    plate(glazed('#f2e8d2', '#b08830'), 432),
    at(0, 0, 10, around(6, 240, group(galouti, sprinkle(6, 40, pistachio), sprinkle(4, 40, saffron), mint))),
    chutney(brass),
    at(0, 0, 40, around(6, 325, sprinkle(2, 22, rosePetal))),
    at(505, 310, 0, onions),
    at(-510, -300, 0, limeHalf),
  ],
  'mutton-chops': [
    planks('#3c4c58 #6a7e88'),
    at(520, 330, 20, napkin('#a8341e', '#f0e0c4')),
    plate(glazed('#ece0c8', '#4a2c1a'), 438),
    at(
      10,
      360,
      -90,
      ...[-44, 44, -22, 22, 0].map((turn) => at(0, 0, turn * 1.05, at(405 - Math.abs(turn) * 1.1, 0, 180, ribChop))),
    ),
    at(-225, 255, 0, limeHalf),
    at(235, 255, 0, sprinkle(3, 25, onionRing)),
    at(-515, -305, 0, chutney(copper)),
    sprinkle(100, 300, pepper),
    sprinkle(55, 320, herbs),
    at(0, -250, 0, mintSprig),
  ],
};
