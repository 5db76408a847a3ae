import {
  bayLeaf,
  cardamom,
  cashew,
  cinnamon,
  friedOnion,
  greenChilli,
  herbs,
  mint,
  mintSprig,
  raisin,
  saffron,
  starAnise,
} from '../parts/garnishes';
import { bananaLeaf, napkin, planks, stone } from '../parts/grounds';
import { chunk, flesh, leg, marrowBone } from '../parts/meats';
import { grains, riceHeap, type Rice } from '../parts/rice';
import { eggHalf, limeHalf, limeWedge, onionRing, onions, raita, salan } from '../parts/sides';
import { arecaLeaf, bowl, brass, clay, copper, glazed, handi, plate, steel } from '../parts/vessels';
import { at, spread, sprinkle } from '../relief/layout';
import { type Piece } from '../relief/scene';

const saffronRice: Rice = { colours: '#c07a26 #e9c070 #faf0d4 #fdf8e8', streaks: '#ee8410 #f9c426', grain: 21 };
const kacchiRice: Rice = { colours: '#8a4816 #c98a3c #efd49a #fbf1d8', streaks: '#dc5e0c #f6aa1c', grain: 22 };
const donneRice: Rice = { colours: '#6b6c1e #9c9c3c #c9c26c', streaks: '#76882a #b0ac48', grain: 13 };
const pulaoRice: Rice = { colours: '#c29a5c #e6cd9a #f7ebcc', streaks: '#dcb878 #f2e0b4', grain: 22 };

const masalaChicken = flesh('#5e1e08 #b04a10 #e08a2c', 0.3);

export const biryanis: Record<string, Piece[]> = {
  'chicken-biryani': [
    stone('#0c3f45 #1b6a6c'),
    at(-500, 330, 25, napkin('#e9dcc0', '#b5442a')),
    at(505, -305, 0, raita(copper)),
    at(505, 300, 0, onions, at(20, -110, 200, limeWedge)),
    at(-510, -300, 0, spread(5, 75, cardamom), at(20, 110, 0, starAnise)),
    handi(copper),
    riceHeap(saffronRice, 350, 36),
    at(-20, -50, -32, leg(masalaChicken, 225)),
    at(130, 130, 0, chunk(masalaChicken, 82)),
    at(-70, 205, 70, chunk(masalaChicken, 68)),
    at(-130, -195, 20, eggHalf),
    grains(saffronRice, 90, 300),
    spread(80, 310, friedOnion),
    spread(9, 280, mint),
    sprinkle(40, 310, herbs),
    sprinkle(24, 260, saffron),
  ],
  'chicken-donne-biryani': [
    planks('#3a1e10 #6e4022'),
    at(0, 0, -12, bananaLeaf(560, 380)),
    at(-505, 295, 0, raita(steel)),
    at(500, -270, 0, onions),
    at(500, 260, 0, limeHalf, at(20, -110, 70, greenChilli)),
    bowl(arecaLeaf, 412, 26),
    riceHeap(donneRice, 352, 60),
    spread(5, 205, chunk(flesh('#4a300c #8f6a20 #cfa450', 0.3), 84)),
    grains(donneRice, 200, 310),
    at(60, 60, -20, eggHalf),
    at(-70, -60, 0, mintSprig),
    spread(3, 260, onionRing),
    sprinkle(50, 320, herbs),
  ],
  'mutton-biryani': [
    stone('#45101a #7a2430'),
    at(520, -330, -20, napkin('#d9a032', '#6e1a20')),
    at(-505, -305, 0, salan(brass)),
    at(510, 305, 0, raita(brass)),
    at(-510, 290, 0, at(0, 0, 50, cinnamon), at(40, 80, 0, starAnise), at(-20, -90, 0, spread(3, 36, cardamom))),
    handi(brass),
    riceHeap(kacchiRice, 350, 36),
    spread(6, 225, chunk(flesh('#331408 #6e3212 #a85c24', 0.2, 0.25), 84)),
    at(20, 10, 0, marrowBone(38)),
    grains(kacchiRice, 130, 300),
    spread(100, 310, friedOnion),
    spread(8, 280, mint),
    at(-60, -70, 0, mintSprig),
    sprinkle(30, 260, saffron),
  ],
  'mutton-yakhni-pulao': [
    planks('#24484a #4a7672'),
    at(-520, -320, 30, napkin('#a8322a', '#f0dcc0')),
    at(510, -310, 0, raita(clay)),
    at(-500, 320, 0, onions),
    plate(glazed('#27468a', '#efe4cc'), 430),
    riceHeap(pulaoRice, 345, 2),
    spread(6, 215, chunk(flesh('#4e2a14 #8a5830 #bd8c58', 0.15, 0.15), 80)),
    grains(pulaoRice, 150, 300),
    at(150, -190, 30, bayLeaf),
    at(-190, 130, 60, cinnamon),
    spread(40, 290, friedOnion),
    spread(13, 290, cashew),
    spread(20, 300, raisin),
    spread(5, 260, cardamom),
    mintSprig,
  ],
};
