"""Estimates token counts without a tokenizer, since the operator chooses the model."""

import re

# Up to three Latin letters, or one Arabic character, with the space before it.
_SINGLE_TOKEN_PATTERN = re.compile(r" ?(?:[A-Za-z]{1,3}|[\u0600-\u06ff])")


def estimate_token_count(text: str) -> int:
    """Return a deliberately high estimate of the tokens in `text`.

    Whatever `_SINGLE_TOKEN_PATTERN` leaves, such as digits, punctuation and other scripts, costs
    one token per UTF-8 byte, which is the worst case of a byte-level tokenizer.
    """
    remainder, match_count = _SINGLE_TOKEN_PATTERN.subn("", text)
    return match_count + len(remainder.encode())
