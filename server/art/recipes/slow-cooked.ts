import {
  almond,
  cardamom,
  cashew,
  chilliRing,
  coriander,
  friedOnion,
  ginger,
  greenChilli,
  herbs,
  mint,
  mintSprig,
  pepper,
  pistachio,
  rosePetal,
  saffron,
} from '../parts/garnishes';
import { baste, pour, swirl, type Gravy } from '../parts/gravies';
import { bananaLeaf, napkin, planks, stone } from '../parts/grounds';
import { chunk, flesh, leg, nalli, slashed } from '../parts/meats';
import { chutney, limeHalf, limeWedge, naan, onionRing, onions, rotis, salan, sheermal } from '../parts/sides';
import { bowl, brass, copper, glazed, handi, karahi, steel, tray } from '../parts/vessels';
import { around, at, row, spread, sprinkle, sunk, times } from '../relief/layout';
import { type Piece } from '../relief/scene';

const goldenHaleem: Gravy = { colours: '#985c16 #c48c30 #dcb058', oil: '#c8680a', oiliness: 0.4, body: 0.45 };
const darkHaleem: Gravy = { colours: '#4a2810 #7a4a22 #9c6c3a', oil: '#a04808', oiliness: 0.4, body: 0.5 };
const korma: Gravy = { colours: '#bc7c28 #dca850 #ecc880', oil: '#d87c0c', oiliness: 0.6, body: 0.3 };
const nihari: Gravy = { colours: '#481a06 #80380e #a85c1c', oil: '#942804', oiliness: 0.85, body: 0.12 };
const paya: Gravy = { colours: '#8c4a0a #bc7418 #d89c30', oil: '#b84c06', oiliness: 0.8, body: 0.04 };

const trotter = flesh('#481a08 #8c4416 #cc8840', 0.3, 0.2);

export const slowCooked: Record<string, Piece[]> = {
  'chicken-haleem': [
    stone('#3c2850 #644878'),
    at(480, 325, 20, napkin('#eee2c8', '#b8642a')),
    at(-480, 295, 50, naan),
    at(470, -295, 0, limeHalf, at(10, 110, 20, greenChilli)),
    bowl(glazed('#2a8088', '#f0e4c8'), 418, 40),
    pour(goldenHaleem, 378, 90),
    swirl(340, '#d07808'),
    sprinkle(170, 125, friedOnion),
    at(-165, -125, 0, sprinkle(28, 70, ginger)),
    at(170, -120, 0, sprinkle(15, 75, chilliRing)),
    at(-140, 160, 0, sprinkle(11, 70, coriander)),
    at(160, 150, -45, limeHalf),
    sprinkle(30, 290, herbs),
  ],
  'chicken-korma': [
    stone('#561424 #8a2c40'),
    at(-480, -325, 20, napkin('#eee0c4', '#a8782a')),
    at(480, -305, 0, sheermal),
    at(-465, 305, 0, spread(5, 70, cardamom), sprinkle(7, 110, rosePetal)),
    karahi(steel, brass, 20),
    pour(korma, 394, 84),
    at(0, 0, 20, around(3, 150, at(0, 0, 62, leg(flesh('#7c380c #c47c2c #ecb868', 0.45, 0.25), 225)))),
    baste(korma, 345, 0.36),
    spread(24, 290, almond),
    sprinkle(40, 260, pistachio),
    sprinkle(36, 250, saffron),
    sprinkle(22, 90, friedOnion),
    sprinkle(3, 30, coriander),
  ],
  'mutton-nihari': [
    planks('#1c3c48 #3a6874'),
    at(-480, 325, -25, napkin('#d8a030', '#6a2414')),
    at(490, 295, -55, naan),
    at(-465, -295, 0, limeHalf, at(0, 110, -20, greenChilli)),
    bowl(glazed('#f2e8d4', '#24488a'), 420, 40),
    pour(nihari, 380, 92),
    at(0, 0, 55, around(2, 222, chunk(flesh('#3c1408 #904018 #cc8040', 0.2, 0.1), 88))),
    at(15, -10, -35, leg(flesh('#3c1408 #904018 #cc8040', 0.15, 0.1), 305, 0.42)),
    baste(nihari, 345, 0.25),
    at(-50, 30, 0, sprinkle(18, 110, ginger)),
    spread(14, 270, chilliRing),
    spread(7, 240, coriander),
    sprinkle(36, 300, herbs),
  ],
  'mutton-haleem': [
    stone('#174a34 #327450'),
    at(480, -325, -20, napkin('#efe2c6', '#9a2c20')),
    at(-470, -295, 0, limeHalf),
    at(-465, 305, 0, onions),
    at(470, 305, 0, spread(2, 50, mintSprig)),
    handi(steel),
    pour(darkHaleem, 372, 100),
    swirl(335, '#c87810'),
    sprinkle(150, 130, friedOnion),
    at(0, 0, 30, around(3, 235, limeWedge)),
    at(0, 0, 90, around(3, 225, sprinkle(6, 55, cashew))),
    spread(8, 270, mint),
    mintSprig,
    sprinkle(36, 290, herbs),
  ],
  'mutton-paya': [
    stone('#6c8068 #9cac8c'),
    at(480, 325, 25, napkin('#1e3c5c', '#eadcc0')),
    at(-480, -285, 0, rotis),
    at(-465, 305, 0, limeHalf),
    bowl(glazed('#22282c', '#c8a868'), 420, 40),
    pour(paya, 380, 90),
    sunk(
      8,
      at(-120, -150, -150, nalli(trotter, 112)),
      at(165, -70, -65, nalli(trotter, 116)),
      at(-165, 105, 125, nalli(trotter, 104)),
      at(80, 165, 10, nalli(trotter, 112)),
    ),
    baste(paya, 350, 0.34),
    sprinkle(16, 200, ginger),
    spread(8, 280, chilliRing),
    spread(8, 270, coriander),
    sprinkle(80, 310, pepper),
    sprinkle(50, 310, herbs),
  ],
  'mutton-raan': [
    stone('#161e3c #303e68'),
    at(0, 0, -24, tray(brass, 520, 350, 300, 22), bananaLeaf(455, 290, 2.4)),
    at(0, 0, -24, row(130, 0, times(5, at(0, 205, 0, sprinkle(3, 30, onionRing))))),
    at(0, -10, -24, leg(slashed(flesh('#3e1206 #983e10 #d47c28', 0.6, 0.5), '#d89058', 4), 445, 0.46)),
    at(-110, 30, 0, sprinkle(24, 170, almond), sprinkle(30, 180, pistachio), sprinkle(40, 200, herbs), mintSprig),
    at(130, -235, 0, limeHalf),
    at(300, 30, -20, limeWedge),
    at(-460, -305, 0, chutney(copper)),
    at(465, 310, 0, salan(copper)),
  ],
};
