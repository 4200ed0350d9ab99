export const discovery = /* sql */ String.raw`
  -- The words of a text, without case, accents or punctuation. It needs no extension.
  create function split_search_words(source text) returns text[] language sql immutable as $$
    select array_remove(regexp_split_to_array(
      translate(lower(regexp_replace(normalize(source, nfd), '[\u0300-\u036f]', '', 'g')), 'øłđı', 'oldi'),
      '[[:space:][:punct:]‘’]+'
    ), '')
  $$;

  -- Matches a vector in which each word of the text starts some word. Null for a text without words.
  create function build_search_query(source text) returns tsquery language sql immutable as $$
    select string_agg(quote_literal(word) || ':*', ' & ')::tsquery
    from unnest(split_search_words(source)) as word
  $$;

  alter table leagues add column search_vector tsvector not null
    generated always as (array_to_tsvector(split_search_words(name || ' ' || city))) stored;
  create index on leagues using gin (search_vector) where is_public;
  create index on leagues (created_at, id) where is_public;

  create index on matches (league_id) where status in ('live', 'halftime');
`;
