from hypothesis import given, settings
from hypothesis import strategies as st

from koleya.core.phones import normalize_phone


@settings(derandomize=True, deadline=None)
@given(
    prefix=st.sampled_from(["+7", "8", "7", ""]),
    separators=st.lists(
        st.sampled_from(["", " ", "-", "\u00a0", "\u2011"]), min_size=4, max_size=4
    ),
    digits=st.text("0123456789", min_size=7, max_size=7),
)
def test_normalize_phone_ignores_prefix_and_separators(prefix, separators, digits):
    groups = ["(916)", digits[:3], digits[3:5], digits[5:]]
    text = prefix + "".join(map("".join, zip(separators, groups, strict=True)))
    assert normalize_phone(text) == f"+7916{digits}"


def test_normalize_phone_keeps_foreign_country_code():
    assert normalize_phone("+375 (29) 123-45-67") == "+375291234567"
