import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { stopsOf, tours } from './support/itinerary';

const APP = new URL('../../frontend/app/', import.meta.url);

// The route tables import React Native, which Node cannot load, so they are read as text.
const routes = readdirSync(APP, { recursive: true })
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => readFileSync(new URL(file, APP), 'utf8'))
  .flatMap((source) => [...source.matchAll(/name: '(\w+)',\s+path:/g)].map(([, name]) => name));

test('the walk has a stop at every route', () => {
  expect(new Set(Object.values(stopsOf).flatMap(Object.keys))).toEqual(new Set(routes));
});

test('each screen with data meets every width, language, theme and text size', () => {
  for (const screen of Object.keys(stopsOf.admin)) {
    const visits = tours.filter(({ role, company }) => company === 'busy' && stopsOf[role][screen]);
    const met = (aspect) => new Set(visits.map((visit) => visit[aspect])).size;
    expect(['width', 'locale', 'colorScheme', 'textScale'].map(met), screen).toEqual([3, 2, 2, 2]);
  }
});
