import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { createInspector } from './support/inspector';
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

test('the inspector finds each kind of fault on a page made of them', async ({
  page,
}, testInfo) => {
  const { inspect, faults } = createInspector(page, 2, testInfo);
  await page.setContent(`
    <html lang="en"><title>Faults</title>
    <p>2027-03-01</p><p>NaN min</p><p>off_site</p><p>pending</p>
    <p dir="auto" style="width: 90px; overflow: hidden; white-space: nowrap">Fits at first</p>
    <input style="all: unset; display: block; width: 40px; height: 48px">
    <script>console.warn('Careful')</script>`);
  await inspect('page');

  expect(faults.map((fault) => fault.split(': ')[1])).toEqual([
    'an ISO date',
    'a missing value',
    'a raw key or enum value',
    'a raw status',
    'cut off',
    'a control of 40 by 48',
    'axe label',
    'not one main landmark',
    'console',
  ]);
});

test('the inspector tells overlaps from what covers a page on purpose', async ({
  page,
}, testInfo) => {
  const { inspect, faults } = createInspector(page, 1, testInfo);
  await page.setContent(`
    <style>p { position: relative } p > :last-child { position: absolute; left: 0; top: 0 }</style>
    <p>Under<span>Over</span></p>
    <p>Last day<svg viewBox="0 0 24 24" width="24"><path d="M2 2h20v20H2z" /></svg></p>
    <p><input value="Typed"><span>Label</span></p>
    <p>Page<span style="background: white"><b>Notice</b></span></p>
    <p><span style="position: sticky; background: white"><b>Heading</b></span><span>Row</span></p>
    <p><span style="position: sticky"><b>See-through</b></span><span>Row</span></p>
    <p>Shown<span style="opacity: 0">Unseen</span></p>
    <div style="height: 0; overflow: auto"><b>Scrolled away</b></div>Foot`);
  await inspect('page');

  expect(faults.filter((fault) => fault.includes('overlap'))).toEqual([
    'page: overlap: "Under" and "Over"',
    'page: overlap: "Last day" and "an icon"',
    'page: overlap: "Typed" and "Label"',
    'page: overlap: "See-through" and "Row"',
  ]);
});
