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
import { napkin, planks, stone } from '../parts/grounds';
import { chunk, flesh, leg, nalli } from '../parts/meats';
import { riceHeap, type Rice } from '../parts/rice';
import { eggHalf, limeHalf, onions, raita, salan } from '../parts/sides';
import { arecaLeaf, bowl, brass, clay, copper, glazed, handi, plate, steel } from '../parts/vessels';
import { around, at, spread, sprinkle, sunk } from '../relief/layout';
import { type Piece } from '../relief/scene';

const saffronRice: Rice = { colours: '#b86c1e #e2b05c #f4e0b0 #f8ecca', streaks: '#ee8410 #f9c426', grain: 24 };
const kacchiRice: Rice = { colours: '#a0581a #d49840 #ecc884 #f6e6bc', streaks: '#e8700c #f8b820', grain: 25 };
const donneRice: Rice = { colours: '#74601c #a89438 #d4bc68', streaks: '#6c7424 #a8a040', grain: 13 };
const pulaoRice: Rice = { colours: '#bc8440 #e4bc78 #f6e2b0', streaks: '#d8a04c #f0d088', grain: 25 };

const masalaGoat = flesh('#3a1408 #843812 #bc6a28', 0.3, 0.3);
const herbChicken = flesh('#54240a #ac6418 #e4a448', 0.45);
const masalaChicken = flesh('#5e1e08 #b04a10 #e08a2c', 0.3);

export const biryanis: Record<string, Piece[]> = {
  'chicken-biryani': [
    stone('#0c3f45 #1b6a6c'),
    at(-500, 330, 25, napkin('#e9dcc0', '#b5442a')),
    at(470, -300, 0, raita(copper)),
    at(465, 300, 0, onions),
    at(-470, -300, 0, spread(5, 70, cardamom), at(10, 110, 0, starAnise)),
    handi(copper),
    riceHeap(saffronRice, 364, 44),
    sunk(
      12,
      at(-10, -50, -32, leg(masalaChicken, 265)),
      at(175, 115, 0, chunk(masalaChicken, 96)),
      at(-20, 215, 70, chunk(masalaChicken, 84)),
    ),
    spread(50, 320, friedOnion),
    at(-110, -190, 0, sprinkle(45, 70, friedOnion), at(20, 10, 0, mintSprig)),
    spread(7, 290, mint),
    sprinkle(40, 310, herbs),
    sprinkle(20, 260, saffron),
  ],
  'chicken-donne-biryani': [
    planks('#3a1e10 #6e4022'),
    at(-465, 290, 0, raita(steel)),
    at(460, -265, 0, onions),
    at(460, 255, 0, limeHalf, at(45, -110, 80, greenChilli)),
    bowl(arecaLeaf, 412, 26),
    riceHeap(donneRice, 364, 66),
    sunk(
      10,
      at(-10, -85, -18, leg(herbChicken, 235)),
      at(-165, 140, 0, chunk(herbChicken, 92)),
      at(200, 60, 0, chunk(herbChicken, 84)),
    ),
    spread(40, 310, friedOnion),
    at(-70, -235, 0, mintSprig),
    at(175, 210, 0, mintSprig),
    at(25, 185, -50, eggHalf),
    sprinkle(50, 320, herbs),
  ],
  'mutton-biryani': [
    stone('#45101a #7a2430'),
    at(480, -325, -20, napkin('#d9a032', '#6e1a20')),
    at(-465, -300, 0, salan(brass)),
    at(470, 300, 0, raita(brass)),
    at(-470, 285, 0, at(0, 0, 50, cinnamon), at(40, 80, 0, starAnise), at(-20, -90, 0, spread(3, 36, cardamom))),
    handi(brass),
    riceHeap(kacchiRice, 364, 40),
    sunk(34, around(5, 222, at(0, 0, 50, chunk(masalaGoat, 104)))),
    sunk(14, at(0, 0, -36, nalli(masalaGoat, 110))),
    spread(80, 320, friedOnion),
    spread(8, 280, mint),
    at(-90, -90, 0, mintSprig),
    sprinkle(30, 260, saffron),
  ],
  'mutton-yakhni-pulao': [
    planks('#24484a #4a7672'),
    at(-480, -315, 30, napkin('#a8322a', '#f0dcc0')),
    at(470, -305, 0, raita(clay)),
    at(-460, 315, 0, onions),
    plate(glazed('#27468a', '#efe4cc'), 430),
    riceHeap(pulaoRice, 362, 4),
    sunk(24, spread(6, 240, chunk(flesh('#441a0a #904820 #cc8844', 0.4, 0.3), 96))),
    at(150, -190, 30, bayLeaf),
    at(-190, 130, 60, cinnamon),
    spread(40, 290, friedOnion),
    spread(13, 290, cashew),
    spread(20, 300, raisin),
    spread(5, 260, cardamom),
    mintSprig,
  ],
};
