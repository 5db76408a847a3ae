import { distanceMetres, pointBetween } from '@chicken-mutton/core';
import { frameHolds } from './frame';
import { extendRide, newRide, poseBetween } from './ride';

const kitchen = { lat: 18.5153, lng: 73.8568 };
const door = { lat: 18.5274, lng: 73.8406 };

test('the frame always holds the rider and the door, closes in, and seldom changes', () => {
  let ride = newRide(kitchen, door);
  const frames = new Set([ride.frame]);
  for (let step = -10; step <= 100; step++) {
    const rider = pointBetween(kitchen, door, step / 100);
    ride = extendRide(ride, rider, door);
    expect(frameHolds(ride.frame, rider) && frameHolds(ride.frame, door)).toBe(true);
    frames.add(ride.frame);
  }
  expect(frames.size).toBeLessThan(8);
  expect(distanceMetres(...ride.frame)).toBeLessThan(400);
});

test('an unknown heading is taken from movement, and GPS noise does not turn the marker', () => {
  const east = { ...kitchen, lng: kitchen.lng + 0.001 };
  const fixes = [kitchen, { ...east, heading: -1 }, { ...east, lat: east.lat + 0.00002 }, { ...door, heading: 0 }];
  expect(newRide(kitchen, door, fixes).fixes.map(({ heading }) => heading)).toEqual([null, 90, 90, 0]);
});

test('the marker turns through north the short way', () => {
  expect(poseBetween({ ...kitchen, heading: 350 }, { ...door, heading: 30 }, 0.125).heading).toBe(10);
  expect(poseBetween({ ...kitchen, heading: 10 }, { ...door, heading: 330 }, 0.125).heading).toBe(350);
});
