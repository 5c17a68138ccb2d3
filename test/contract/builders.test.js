import { buildMe, buildMember, buildPhoto, buildTokens } from '../support';
import { buildAlbumPhoto, buildComment, buildPost } from '../support/boardBuilders';
import { buildChat } from '../support/chat';
import { buildClub, buildMeetup } from '../support/clubBuilders';
import { listSchemaErrors } from '../support/contract';
import { buildMatch, buildProfile, buildRecommendationList } from '../support/matching';

test.each(
  Object.entries({
    AlbumPhoto: buildAlbumPhoto(),
    Chat: buildChat(),
    Club: buildClub(),
    Comment: buildComment(),
    Match: buildMatch('봄날'),
    Me: buildMe(),
    Meetup: buildMeetup(),
    Member: buildMember(),
    Photo: buildPhoto(),
    Post: buildPost(),
    Profile: buildProfile('봄날'),
    RecommendationList: buildRecommendationList({ 봄날: 'none' }),
    TokenPair: buildTokens(),
  }),
)('the builder of %s matches openapi.yaml', (schemaName, data) => {
  expect(listSchemaErrors(schemaName, data)).toEqual([]);
});

test.each([{ nickname: undefined }, { nickname: null }, { age: 60 }, { photo: { id: 'photo-1' } }])(
  'a member with %j does not match',
  (overrides) => {
    expect(listSchemaErrors('Member', buildMember(overrides))).not.toEqual([]);
  },
);
