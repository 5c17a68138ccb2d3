"""Keeps each `Candidate` equal to the member and the voice profile that it copies."""

from django.db import migrations

CREATE_TRIGGERS = """
-- Uncompressed and aligned, so that a scan reads the value in place instead of copying it.
ALTER TABLE matching_candidate ALTER COLUMN keyword_bits SET STORAGE PLAIN;

-- The keywords that have a bit, in bit order. Ranking is exact whatever this list holds.
CREATE FUNCTION list_common_keywords() RETURNS text[] LANGUAGE sql IMMUTABLE AS $$
    SELECT '{
        hiking, walking, trekking, barefoot_walking, camping, fishing, nature, sea,
        birdwatching, foraging, exercise, gym, running, cycling, swimming, golf, park_golf,
        gateball, tennis, badminton, table_tennis, pickleball, billiards, bowling, yoga,
        pilates, aerobics, tai_chi, dancing, soccer, baseball, skiing, archery, music, trot,
        classical_music, jazz, oldies, korean_traditional_music, singing, choir, guitar, piano,
        saxophone, harmonica, ukulele, drums, movies, tv_dramas, performances, exhibitions,
        photography, painting, calligraphy, pottery, knitting, sewing, woodworking,
        flower_arranging, baduk, janggi, board_games, video_making, cooking, baking,
        vegetable_gardening, flowers, houseplants, gardening, dogs, cats, country_life, travel,
        driving, restaurants, coffee, tea, cafes, wine, social_drinking, hot_springs, markets,
        shopping, fashion, conversation, reading, writing, poetry, history, humanities,
        languages, computers, investing, meditation, learning, volunteering, mentoring,
        environment, protestant, catholic, buddhist, non_smoker, non_drinker, health,
        vegetarian, early_riser, family, grandchildren, retired, working, financially_stable,
        kind, considerate, honest, humorous, positive, cheerful, calm, active, sociable,
        diligent, responsible, good_listener, easygoing, polite, tidy, frugal, romantic,
        intellectual, independent, friendship, dating, life_partner, remarriage
    }'::text[]
$$;

CREATE FUNCTION encode_keywords(keyword_ids text[], OUT bits varbit, OUT other_ids text[])
LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
    keyword_id text;
    bit_number integer;
BEGIN
    bits := repeat('0', cardinality(list_common_keywords()))::varbit;
    other_ids := '{}';
    FOREACH keyword_id IN ARRAY keyword_ids LOOP
        bit_number := array_position(list_common_keywords(), keyword_id);
        IF bit_number IS NULL THEN
            other_ids := other_ids || keyword_id;
        ELSE
            bits := set_bit(bits, bit_number - 1, 1);
        END IF;
    END LOOP;
END
$$;

CREATE FUNCTION copy_voice_profile_to_candidate() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    member accounts_user;
BEGIN
    -- The lock orders this write with a concurrent update of the member.
    SELECT * INTO member FROM accounts_user
    WHERE id = coalesce(NEW.user_id, OLD.user_id) FOR NO KEY UPDATE;
    DELETE FROM matching_candidate WHERE id = OLD.user_id;
    IF TG_OP <> 'DELETE' THEN
        INSERT INTO matching_candidate (
            id, lat, lng, is_hidden, status, gender, meet_preference,
            self_count, ideal_count, keyword_bits, other_self_keywords, other_ideal_keywords
        )
        SELECT
            member.id, member.lat, member.lng, member.is_hidden, member.status, member.gender,
            member.meet_preference, cardinality(NEW.self_keywords), cardinality(NEW.ideal_keywords),
            self_side.bits || ideal_side.bits, self_side.other_ids, ideal_side.other_ids
        FROM encode_keywords(NEW.self_keywords) self_side,
            encode_keywords(NEW.ideal_keywords) ideal_side;
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER copy_to_candidate
AFTER INSERT OR DELETE OR UPDATE OF self_keywords, ideal_keywords ON voice_voiceprofile
FOR EACH ROW EXECUTE FUNCTION copy_voice_profile_to_candidate();

CREATE FUNCTION copy_user_to_candidate() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE matching_candidate
    SET (lat, lng, is_hidden, status, gender, meet_preference) =
        (NEW.lat, NEW.lng, NEW.is_hidden, NEW.status, NEW.gender, NEW.meet_preference)
    WHERE id = NEW.id;
    RETURN NULL;
END
$$;

CREATE TRIGGER copy_to_candidate
AFTER UPDATE OF lat, lng, is_hidden, status, gender, meet_preference ON accounts_user
FOR EACH ROW EXECUTE FUNCTION copy_user_to_candidate();

-- Fires the first trigger for the profiles that exist already.
UPDATE voice_voiceprofile SET self_keywords = self_keywords;
"""

DROP_TRIGGERS = """
DROP FUNCTION
    copy_user_to_candidate, copy_voice_profile_to_candidate, encode_keywords, list_common_keywords
CASCADE;
"""


class Migration(migrations.Migration):
    dependencies = [("matching", "0001_initial"), ("voice", "0001_initial")]

    operations = [migrations.RunSQL([CREATE_TRIGGERS], reverse_sql=[DROP_TRIGGERS])]
