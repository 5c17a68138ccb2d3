import { describeReason } from '../../../src/components/recommendations/reasons';
import { setPreferences } from '../../../src/stores/preferences';
import { buildKeyword } from '../../support/matching';

const describeLabels = (kind, labels) =>
  describeReason({ kind, keywords: labels.map((label) => buildKeyword(label)) });

test.each([
  ['shared_interest', ['등산', '여행'], '두 분 모두 등산과 여행을 좋아하세요.'],
  ['shared_interest', ['요리', '낚시'], '두 분 모두 요리와 낚시를 좋아하세요.'],
  ['shared_interest', ['등산', '춤', '요가', '바둑'], '두 분 모두 등산, 춤, 요가를 좋아하세요.'],
  ['shared_trait', ['천주교'], '두 분의 공통점은 ‘천주교’예요.'],
  ['shared_trait', ['비흡연'], '두 분의 공통점은 ‘비흡연’이에요.'],
  ['shared_ideal', ['재혼'], '두 분 모두 ‘재혼’을 바라세요.'],
  ['shared_interest', ['Bonsai'], '두 분 모두 Bonsai를 좋아하세요.'],
])('Korean particles agree with the keywords of %s %j', (kind, labels, expected) => {
  setPreferences({ language: 'ko' });

  expect(describeLabels(kind, labels)).toBe(expected);
});

test('English joins the last keyword with "and"', () => {
  expect(describeLabels('shared_interest', ['Hiking', 'Tea', 'Golf'])).toBe(
    'You both enjoy Hiking, Tea and Golf.',
  );
});
