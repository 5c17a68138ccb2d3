import { splitTranscript } from '../../../src/components/voice/keywords/highlights';
import { applyChange } from '../../../src/components/voice/keywords/selection';
import { groupKeywords } from '../../../src/components/voice/keywords/vocabularyGroups';
import { buildKeyword, VOCABULARY } from './builders';

const [hiking, cooking] = ['hiking', 'cooking'].map(buildKeyword);

describe('applyChange', () => {
  const fullSelection = { self: [...'abcdefghij'].map(buildKeyword), ideal: [] };

  test('refuses an eleventh keyword', () => {
    const change = { type: 'add', side: 'ideal', keyword: hiking };

    expect(applyChange(fullSelection, change)).toBe(fullSelection);
  });

  test('moves a keyword of a full selection', () => {
    const [keyword] = fullSelection.self;

    const { ideal } = applyChange(fullSelection, { type: 'move', side: 'self', keyword });

    expect(ideal).toEqual([keyword]);
  });

  test('does not duplicate a keyword that is already on the other side', () => {
    const selection = { self: [hiking, cooking], ideal: [hiking] };

    const result = applyChange(selection, { type: 'move', side: 'self', keyword: hiking });

    expect(result).toEqual({ self: [cooking], ideal: [hiking] });
  });
});

describe('splitTranscript', () => {
  const buildSpan = (keyword, start, end) => ({ keyword, side: 'self', start, end });

  test('counts code points', () => {
    const recording = { transcript: '😀 등산 가요', keywords: [buildSpan(hiking, 2, 4)] };

    expect(splitTranscript(recording, { self: [hiking], ideal: [] })).toEqual([
      { text: '😀 ' },
      { text: '등산', side: 'self' },
      { text: ' 가요' },
    ]);
  });

  test('includes the ending of a Korean word, up to the next keyword', () => {
    const keywords = [buildSpan(hiking, 0, 2), buildSpan(cooking, 3, 5)];

    const parts = splitTranscript(
      { transcript: '등산과요리를 해요', keywords },
      { self: [hiking, cooking], ideal: [] },
    );

    expect(parts.map(({ text }) => text)).toEqual(['등산과', '요리를', ' 해요']);
  });

  test('follows a moved keyword', () => {
    const recording = { transcript: '등산', keywords: [buildSpan(hiking, 0, 2)] };

    expect(splitTranscript(recording, { self: [], ideal: [hiking] })).toEqual([
      { text: '등산', side: 'ideal' },
    ]);
  });

  test('shows each character once when spans overlap', () => {
    const keywords = [buildSpan(cooking, 2, 6), buildSpan(hiking, 0, 4)];

    const parts = splitTranscript(
      { transcript: 'abcdefg', keywords },
      { self: [hiking, cooking], ideal: [] },
    );

    expect(parts.map(({ text }) => text)).toEqual(['abcd', 'ef', 'g']);
  });
});

describe('groupKeywords', () => {
  function listGroups(options) {
    const defaults = { ownKeywords: [], side: 'self', searchText: '' };
    const groups = groupKeywords({ vocabulary: VOCABULARY.keywords, ...defaults, ...options });
    return groups.map(({ name, keywords }) => [name, ...keywords.map(({ id }) => id)]);
  }

  test.each([' 등 산', '등ㅅ', 'HIK'])('finds hiking by %j', (searchText) => {
    expect(listGroups({ searchText })).toEqual([['outdoor', 'hiking']]);
  });

  test("lists the member's own keywords first, and once", () => {
    const ownKeywords = [buildKeyword('free:분재'), hiking, hiking];

    expect(listGroups({ ownKeywords }).slice(0, 2)).toEqual([
      ['own', 'free:분재', 'hiking'],
      ['outdoor', 'fishing'],
    ]);
  });

  test('starts with personality on the ideal side', () => {
    expect(listGroups({ side: 'ideal' })[0]).toEqual(['personality', 'kind', 'honest']);
  });
});
