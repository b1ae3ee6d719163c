import { describe, expect, it } from 'vitest';
import { draftOf, ownRulesOf } from './drafts';
import { exampleNames, examples, settleExample } from './example-day';
import { defaultParameters } from './parameters';
import { agreementPresets } from './presets';

describe('the draft of an agreement', () => {
  it.each(Object.entries(agreementPresets))('gives back the rules of %s', (_, { rules }) => {
    expect(ownRulesOf(draftOf(rules, defaultParameters), defaultParameters)).toEqual(rules);
  });

  it('sets only what was changed', () => {
    const draft = { ...draftOf({}, defaultParameters), minBreakMin: 30 };
    expect(ownRulesOf(draft, defaultParameters)).toEqual({ minBreakMin: 30 });
  });

  it('keeps an inherited term in days that is still shown', () => {
    const defaults = { ...defaultParameters, bankExpiryDays: 60 };
    const draft = { ...draftOf({}, defaults), bankExpiryMonths: 3 };
    expect(ownRulesOf(draft, defaults)).toEqual({ bankExpiryMonths: 3, bankExpiryDays: 60 });
  });
});

it('has an example of each kind of day', () => {
  const days = exampleNames.map((name) =>
    settleExample(name, Object.values(examples[name].worked), defaultParameters),
  );
  expect(days).toMatchObject([
    { kind: 'work', balanceMin: 180 },
    { kind: 'work', balanceMin: -8 },
    { kind: 'work', nightMin: 480 },
    { kind: 'rest' },
    { kind: 'rest' },
    { kind: 'holiday' },
  ]);
});
