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
import { chunk, flesh, leg, marrowBone } from '../parts/meats';
import { limeHalf, limeWedge, naan, onions, pav, rotis, sheermal } from '../parts/sides';
import { bowl, brass, clay, copper, glazed, handi, iron, karahi, steel } from '../parts/vessels';
import { at, row, spread, sprinkle, times } from '../relief/layout';
import { type Piece } from '../relief/scene';

const makhani: Gravy = { colours: '#c8440c #e56c1c #f2943c', oil: '#cf3c06', oiliness: 0.3, body: 0.18 };
const tomatoMasala: Gravy = { colours: '#8a2408 #c8500f #e58424', oil: '#b42c04', oiliness: 0.55, body: 0.95 };
const pepperMasala: Gravy = { colours: '#4a1a08 #8c3a10 #b8621e', oil: '#8e2804', oiliness: 0.6, body: 1 };
const chettinad: Gravy = { colours: '#421c08 #7c3e12 #a8661e', oil: '#8a3004', oiliness: 0.5, body: 0.75 };
const saag: Gravy = { colours: '#22400c #446c16 #6c8c24', oil: '#8a8410', oiliness: 0.25, body: 0.75 };
const roganJosh: Gravy = { colours: '#6e1206 #a82a0c #c8501a', oil: '#921204', oiliness: 0.9, body: 0.3 };
const kolhapuri: Gravy = { colours: '#5c1c08 #9c3c0e #c0661a', oil: '#c42c04', oiliness: 1, body: 0.5 };
const keema: Gravy = { colours: '#542408 #8c4814 #b06c24', oil: '#b8560a', oiliness: 0.7, body: 1 };

const goat = flesh('#38140a #74301a #a85a30', 0, 0.2);
const paleChicken = flesh('#a85418 #dc9440 #f2c880', 0.3, 0.3);

export const curries: Record<string, Piece[]> = {
  'butter-chicken': [
    stone('#14283e #2a4a68'),
    at(520, 340, 20, napkin('#efe3c8', '#c8642a')),
    at(-500, 290, 55, naan),
    at(500, -300, 0, onions, at(40, 120, 160, limeWedge)),
    karahi(copper, brass, 18),
    pour(makhani, 392, 78),
    spread(11, 250, chunk(flesh('#a8340a #dc6a1c #f4a850', 0.5, 0.3), 66)),
    baste(makhani, 345, 0.58),
    drizzle('#fdf2dc', 250, 2.4, 12),
    sprinkle(60, 300, herbs),
    sprinkle(4, 36, coriander),
  ],
  'chicken-karahi': [
    planks('#9a6a3a #cfa06a'),
    at(-520, -330, -25, napkin('#1f4a6e', '#e8dcc4')),
    at(520, 330, -50, naan),
    at(-500, 320, 0, limeHalf, at(100, 70, 10, greenChilli)),
    karahi(iron, iron, -16),
    pour(tomatoMasala, 392, 66),
    spread(12, 255, chunk(paleChicken, 72)),
    at(10, 20, -40, leg(paleChicken, 175)),
    baste(tomatoMasala, 345, 0.55),
    spread(8, 270, tomato),
    spread(3, 220, greenChilli),
    sprinkle(22, 180, ginger),
    spread(8, 260, coriander),
    sprinkle(50, 310, herbs),
  ],
  'chicken-chettinad': [
    stone('#b87a14 #e0a830'),
    at(0, 0, 14, bananaLeaf(530, 400)),
    at(-505, -270, 0, spread(3, 60, redChilli)),
    at(500, 290, 0, spread(2, 55, starAnise), sprinkle(30, 110, pepper)),
    handi(clay),
    pour(chettinad, 368, 46),
    spread(13, 245, chunk(flesh('#4a1e08 #96501a #c88a3c', 0.25), 70)),
    baste(chettinad, 330, 0.45),
    sprinkle(160, 310, pepper),
    spread(11, 250, curryLeaf),
    spread(3, 170, redChilli),
    at(-130, 110, 0, starAnise),
  ],
  'saag-chicken': [
    stone('#a04424 #cc6c40'),
    at(-520, 330, 20, napkin('#f0e4cc', '#3a5a2a')),
    at(520, -290, 0, rotis),
    at(510, 320, 0, onions),
    karahi(brass, brass, 14),
    pour(saag, 392, 76),
    spread(10, 245, chunk(paleChicken, 68)),
    baste(saag, 345, 0.3),
    drizzle('#f8f0d8', 150, 1.6, 9),
    butter,
    sprinkle(36, 260, garlic),
    at(150, -110, 40, redChilli),
    sprinkle(60, 290, chilliFlake),
  ],
  'mutton-karahi': [
    stone('#8a9490 #bcc2b8'),
    at(520, -330, 25, napkin('#9c2a22', '#f0dcc0')),
    at(-520, -310, -50, naan),
    at(500, 320, 0, onions, at(-100, 80, 0, limeWedge)),
    karahi(iron, iron, -20),
    pour(pepperMasala, 392, 64),
    spread(16, 260, chunk(goat, 70)),
    baste(pepperMasala, 345, 0.5),
    spread(3, 210, marrowBone(33)),
    spread(7, 270, tomato),
    sprinkle(28, 190, ginger),
    spread(13, 270, chilliRing),
    spread(7, 240, coriander),
    sprinkle(90, 310, pepper),
  ],
  'mutton-rogan-josh': [
    stone('#c9b896 #ebdfc6'),
    at(-520, 320, -20, napkin('#1c5450', '#e6c878')),
    at(520, 310, 0, sheermal),
    at(505, -300, 0, spread(3, 55, redChilli)),
    at(-510, -310, 0, at(0, 0, -30, cinnamon), at(0, 70, 0, spread(4, 45, cardamom))),
    handi(copper),
    pour(roganJosh, 368, 48),
    spread(9, 230, chunk(goat, 80)),
    baste(roganJosh, 330, 0.5),
    at(140, 90, 0, marrowBone(34)),
    at(-170, -130, -40, bayLeaf),
    drizzle('#f8e6cc', 90, 1.5, 7),
    sprinkle(5, 55, coriander),
    sprinkle(36, 280, herbs),
  ],
  'mutton-kolhapuri': [
    planks('#241610 #4e3220'),
    at(520, 330, 30, napkin('#dca01c', '#8a1c14')),
    at(-520, 290, 0, rotis),
    at(-500, -310, 0, onions),
    at(510, -300, 0, limeHalf, at(10, 110, 20, redChilli)),
    bowl(steel, 415, 34),
    pour(kolhapuri, 380, 80),
    spread(11, 235, chunk(goat, 70)),
    baste(kolhapuri, 330, 0.42),
    spread(4, 200, redChilli),
    sprinkle(170, 230, sesame),
    spread(7, 210, coriander),
    sprinkle(40, 300, herbs),
  ],
  'mutton-keema-matar': [
    stone('#2c6a78 #5498a0'),
    at(-520, -330, 20, napkin('#f0e6d0', '#c0442a')),
    at(520, 250, 25, row(0, 165, times(2, pav))),
    at(-505, 310, 0, onions),
    bowl(glazed('#f0e6d2', '#7a3a1a'), 415, 40),
    pour(keema, 372, 66),
    spread(700, 320, chunk(mottled('#4e220c #8a4a1c #b87434', 0.7, 3), 15, 0.3)),
    spread(420, 270, chunk(mottled('#4e220c #8a4a1c #b87434', 0.7, 3), 14, 0.3)),
    sprinkle(85, 310, pea),
    at(170, -170, 30, limeWedge),
    sprinkle(10, 90, ginger),
    sprinkle(5, 60, coriander),
    sprinkle(40, 300, herbs),
  ],
};
