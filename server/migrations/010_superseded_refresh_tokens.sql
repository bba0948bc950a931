-- A session keeps only its newest refresh token and that token's predecessor. Any stored token is valid.
DELETE FROM refresh_tokens AS token
WHERE generation < (SELECT max(generation) - 1 FROM refresh_tokens WHERE session_id = token.session_id);
