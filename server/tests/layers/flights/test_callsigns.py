import pytest

from rainsweep.layers.flights.callsigns import find_airline_name, list_callsigns


@pytest.mark.parametrize("typed_ident", ["UA90", "ual 90", "UAL0090", " ua-090 ", "\uff35\uff21\uff19\uff10"])
def test_typed_flight_number_becomes_the_callsign(typed_ident):
    assert list_callsigns(typed_ident)[0] == "UAL90"


@pytest.mark.parametrize(("typed_ident", "expected"), [("B6 1204", "JBU1204"), ("9E5001", "EDV5001")])
def test_airline_code_can_contain_a_digit(typed_ident, expected):
    assert list_callsigns(typed_ident) == [expected]


def test_ambiguous_airline_code_gives_each_airline():
    assert list_callsigns("LH400") == ["DLH400", "GEC400"]


def test_short_number_is_also_tried_with_leading_zeros():
    assert list_callsigns("AF69") == ["AFR69", "AFR069"]


def test_callsign_is_also_tried_as_typed():
    assert "UAL0090" in list_callsigns("UAL0090")


@pytest.mark.parametrize(("typed_ident", "expected"), [("pgt4xf", "PGT4XF"), ("N4123", "N4123"), ("G-ABCD", "GABCD")])
def test_alphanumeric_callsign_and_registration_are_kept(typed_ident, expected):
    assert list_callsigns(typed_ident)[0] == expected


@pytest.mark.parametrize("typed_ident", ["", "UA", "1234", "United Airlines 90", "ÜA90"])
def test_text_that_is_no_ident_is_refused(typed_ident):
    with pytest.raises(ValueError, match="ident must be"):
        list_callsigns(typed_ident)


@pytest.mark.parametrize(("callsign", "expected"), [("UAL90", "United Airlines"), ("N172RS", None), ("DALFA", None)])
def test_only_an_airline_callsign_has_an_airline_name(callsign, expected):
    assert find_airline_name(callsign) == expected
