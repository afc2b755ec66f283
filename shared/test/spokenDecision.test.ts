import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseSpokenDecision } from '../assistant/spokenDecision';

test('agreement confirms, however it is punctuated', () => {
  for (const text of ['Yes.', 'yeah, go ahead', 'OK thanks', 'That’s right'])
    assert.equal(parseSpokenDecision(text), 'confirm');
});

test('refusal cancels', () => {
  for (const text of ['No thanks', 'cancel that', 'Never mind!'])
    assert.equal(parseSpokenDecision(text), 'cancel');
});

test('a sentence that only contains a decision word is no decision', () => {
  for (const text of ['yes but at 4', 'cancel the dentist', 'yes no', 'thanks', ''])
    assert.equal(parseSpokenDecision(text), undefined);
});
