import {
  bayLeaf,
  butter,
  cardamom,
  chilliFlake,
  chilliRing,
  cinnamon,
  coriander,
  curryLeaf,
  garlic,
  ginger,
  greenChilli,
  herbs,
  mottled,
  pea,
  pepper,
  redChilli,
  sesame,
  starAnise,
  tomato,
} from '../parts/garnishes';
import { baste, drizzle, pour, type Gravy } from '../parts/gravies';
import { bananaLeaf, napkin, planks, stone } from '../parts/grounds';
import { chunk, flesh, leg, nalli } from '../parts/meats';
import { limeHalf, limeWedge, naan, onions, pav, rotis, sheermal } from '../parts/sides';
import { bowl, brass, clay, copper, glazed, handi, iron, karahi, steel } from '../parts/vessels';
import { around, at, row, spread, sprinkle, sunk, times } from '../relief/layout';
import { type Piece } from '../relief/scene';

const makhani: Gravy = { colours: '#b03c08 #d46214 #e48a2c', oil: '#b83406', oiliness: 0.45, body: 0.18 };
const tomatoMasala: Gravy = { colours: '#8a2408 #c8500f #e58424', oil: '#b42c04', oiliness: 0.55, body: 0.95 };
const pepperMasala: Gravy = { colours: '#561c08 #a04410 #cc7420', oil: '#8e2804', oiliness: 0.6, body: 1 };
const chettinad: Gravy = { colours: '#341406 #70340e #a05c18', oil: '#8a2804', oiliness: 0.5, body: 0.75 };
const saag: Gravy = { colours: '#1e300a #3c5412 #62741e', oil: '#7c6c0c', oiliness: 0.25, body: 0.75 };
const roganJosh: Gravy = { colours: '#681406 #a42e0c #c85a1a', oil: '#841404', oiliness: 0.9, body: 0.3 };
const kolhapuri: Gravy = { colours: '#70280a #b05410 #d48420', oil: '#b03804', oiliness: 0.85, body: 0.5 };
const keema: Gravy = { colours: '#542408 #8c4814 #b06c24', oil: '#b8560a', oiliness: 0.7, body: 1 };

const goat = flesh('#341208 #7c3416 #b86a34', 0.2, 0.25);
const browned = mottled('#4a1c0a #8e4418 #c47830', 0.8, 6);
const paleChicken = flesh('#8e400e #d88a34 #f2c478', 0.42, 0.3);

export const curries: Record<string, Piece[]> = {
  'butter-chicken': [
    stone('#14283e #2a4a68'),
    at(480, 335, 20, napkin('#efe3c8', '#c8642a')),
    at(-460, 285, 55, naan),
    at(460, -295, 0, onions, at(20, 135, 160, limeWedge)),
    karahi(copper, brass, 18),
    pour(makhani, 394, 86),
    sunk(15, spread(11, 269, chunk(flesh('#8e2408 #d45a14 #f4a850', 0.62, 0.3), 78))),
    baste(makhani, 360, 0.48),
    drizzle('#fbe6c0', 330, 3.2, 15),
    sprinkle(60, 300, herbs),
    sprinkle(4, 36, coriander),
  ],
  'chicken-karahi': [
    planks('#9a6a3a #cfa06a'),
    at(-480, -325, -25, napkin('#1f4a6e', '#e8dcc4')),
    at(480, 325, -50, naan),
    at(-460, 315, 0, limeHalf, at(100, 70, 10, greenChilli)),
    karahi(iron, iron, -16),
    pour(tomatoMasala, 394, 78),
    sunk(15, spread(10, 279, chunk(paleChicken, 82))),
    at(10, 20, -40, leg(paleChicken, 205)),
    baste(tomatoMasala, 360, 0.45),
    spread(8, 270, tomato),
    spread(3, 220, greenChilli),
    sprinkle(22, 180, ginger),
    spread(8, 260, coriander),
    sprinkle(50, 310, herbs),
  ],
  'chicken-chettinad': [
    stone('#b87a14 #e0a830'),
    at(0, 0, 14, bananaLeaf(530, 400)),
    at(-465, -265, 0, spread(3, 60, redChilli)),
    at(460, 285, 0, spread(2, 55, starAnise), sprinkle(30, 110, pepper)),
    handi(clay),
    pour(chettinad, 378, 56),
    sunk(15, spread(11, 264, chunk(flesh('#4a1a06 #a85818 #dc9c44', 0.4), 82))),
    baste(chettinad, 345, 0.36),
    sprinkle(160, 310, pepper),
    spread(11, 250, curryLeaf),
    spread(3, 170, redChilli),
    at(-130, 110, 0, starAnise),
  ],
  'saag-chicken': [
    stone('#a04424 #cc6c40'),
    at(-480, 325, 20, napkin('#f0e4cc', '#3a5a2a')),
    at(480, -285, 0, rotis),
    at(470, 315, 0, onions),
    karahi(brass, brass, 14),
    pour(saag, 394, 84),
    sunk(12, around(8, 218, at(0, 0, 40, chunk(paleChicken, 92)))),
    baste(saag, 360, 0.42),
    spread(30, 290, garlic),
    butter,
    at(120, -90, 50, redChilli),
    sprinkle(60, 290, chilliFlake),
  ],
  'mutton-karahi': [
    stone('#8a9490 #bcc2b8'),
    at(480, -325, 25, napkin('#9c2a22', '#f0dcc0')),
    at(-480, -305, -50, naan),
    at(460, 315, 0, onions),
    karahi(iron, iron, -20),
    pour(pepperMasala, 394, 78),
    sunk(6, spread(12, 276, chunk(goat, 80))),
    around(2, 130, at(0, 0, 50, nalli(goat, 80))),
    baste(pepperMasala, 360, 0.3),
    spread(7, 270, tomato),
    sprinkle(18, 220, ginger),
    spread(13, 270, chilliRing),
    spread(7, 240, coriander),
    sprinkle(90, 310, pepper),
  ],
  'mutton-rogan-josh': [
    stone('#c9b896 #ebdfc6'),
    at(-480, 315, -20, napkin('#1c5450', '#e6c878')),
    at(480, 305, 0, sheermal),
    at(465, -295, 0, spread(3, 55, redChilli)),
    at(-470, -305, 0, at(0, 0, -30, cinnamon), at(0, 70, 0, spread(4, 45, cardamom))),
    handi(copper),
    pour(roganJosh, 378, 58),
    sunk(15, around(6, 235, at(0, 0, 40, chunk(goat, 96)))),
    at(0, 0, -35, nalli(goat, 104)),
    baste(roganJosh, 345, 0.42),
    at(-170, -130, -40, bayLeaf),
    at(-50, 30, 0, sprinkle(4, 45, coriander)),
    at(150, 150, -30, cinnamon),
    spread(5, 290, cardamom),
    sprinkle(36, 280, herbs),
  ],
  'mutton-kolhapuri': [
    planks('#241610 #4e3220'),
    at(480, 325, 30, napkin('#dca01c', '#8a1c14')),
    at(-480, 285, 0, rotis),
    at(-460, -305, 0, onions),
    at(470, -295, 0, limeHalf, at(10, 110, 20, redChilli)),
    bowl(steel, 418, 26),
    pour(kolhapuri, 382, 90),
    sunk(8, spread(10, 259, chunk(goat, 86))),
    baste(kolhapuri, 345, 0.2),
    spread(4, 200, redChilli),
    sprinkle(170, 230, sesame),
    spread(7, 210, coriander),
    sprinkle(40, 300, herbs),
  ],
  'mutton-keema-matar': [
    stone('#2c6a78 #5498a0'),
    at(-480, -325, 20, napkin('#f0e6d0', '#c0442a')),
    at(500, 245, 25, row(0, 165, times(2, pav))),
    at(-465, 305, 0, onions),
    bowl(glazed('#f0e6d2', '#7a3a1a'), 415, 40),
    pour(keema, 374, 80),
    spread(150, 315, chunk(browned, 30, 0.2)),
    sprinkle(1500, 330, chunk(browned, 10, 0.3)),
    baste(keema, 355, 0.3),
    spread(34, 305, sprinkle(2, 34, pea)),
    spread(7, 260, tomato),
    at(170, -170, 30, limeWedge),
    at(-150, 130, 30, greenChilli),
    sprinkle(10, 90, ginger),
    sprinkle(5, 60, coriander),
    sprinkle(40, 300, herbs),
  ],
};
