"""Keeps `CandidateSignature` equal to the voice profile and position that it copies."""

from django.db import migrations

CREATE_TRIGGERS = """
-- Uncompressed and aligned, so that a scan reads the value in place instead of copying it.
ALTER TABLE matching_candidatesignature ALTER COLUMN bits SET STORAGE PLAIN;

-- Mirrors `doran.matching.signatures.compute_bit_index`.
CREATE FUNCTION build_keyword_bits(keyword_ids text[]) RETURNS bit(256)
LANGUAGE sql IMMUTABLE AS $$
    SELECT coalesce(
        bit_or(set_bit(0::bit(256), get_byte(decode(md5(keyword_id), 'hex'), 0), 1)), 0::bit(256)
    )
    FROM unnest(keyword_ids) keyword_id
$$;

CREATE FUNCTION write_candidate_signature() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO matching_candidatesignature (profile_id, lat, lng, self_count, ideal_count, bits)
    SELECT id, lat, lng, cardinality(NEW.self_keywords), cardinality(NEW.ideal_keywords),
        build_keyword_bits(NEW.self_keywords) || build_keyword_bits(NEW.ideal_keywords)
    -- The lock orders this write with a concurrent change of position.
    FROM accounts_user WHERE id = NEW.user_id FOR NO KEY UPDATE
    ON CONFLICT (profile_id) DO UPDATE SET
        self_count = EXCLUDED.self_count, ideal_count = EXCLUDED.ideal_count, bits = EXCLUDED.bits;
    RETURN NULL;
END
$$;

CREATE TRIGGER write_candidate_signature
AFTER INSERT OR UPDATE OF self_keywords, ideal_keywords ON voice_voiceprofile
FOR EACH ROW EXECUTE FUNCTION write_candidate_signature();

CREATE FUNCTION move_candidate_signature() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE matching_candidatesignature SET lat = NEW.lat, lng = NEW.lng WHERE profile_id = NEW.id;
    RETURN NULL;
END
$$;

CREATE TRIGGER move_candidate_signature
AFTER UPDATE ON accounts_user
FOR EACH ROW WHEN (OLD.lat <> NEW.lat OR OLD.lng <> NEW.lng)
EXECUTE FUNCTION move_candidate_signature();

-- Fires the first trigger for the profiles that exist already.
UPDATE voice_voiceprofile SET self_keywords = self_keywords;
"""

DROP_TRIGGERS = """
DROP FUNCTION move_candidate_signature, write_candidate_signature, build_keyword_bits CASCADE;
"""


class Migration(migrations.Migration):
    dependencies = [("matching", "0001_initial")]

    operations = [migrations.RunSQL([CREATE_TRIGGERS], reverse_sql=[DROP_TRIGGERS])]
