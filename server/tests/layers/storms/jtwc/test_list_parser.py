import pytest

from rainsweep.layers.storms.jtwc.list_parser import JtwcListing, parse_jtwc_listings


def parse_description(html):
    return parse_jtwc_listings(
        f"<rss><channel><item><description><![CDATA[{html}]]></description></item></channel></rss>".encode()
    )


def build_links(*file_names):
    return "<p><b><b>" + "".join(f"<li><a href='https://jtwc.test/{name}' target='newwin'>" for name in file_names)


def test_links_are_read_from_malformed_html():
    listings = parse_description(build_links("ep1526web.txt", "ep1526prog.txt", "ep1526.tcw"))

    assert listings == [JtwcListing("ep152026", "https://jtwc.test/ep1526.tcw", "https://jtwc.test/ep1526prog.txt")]


def test_reasoning_link_is_optional():
    assert parse_description(build_links("ep2026.tcw"))[0].reasoning_link is None


def test_disturbance_is_not_listed():
    assert parse_description(build_links("wp9726.tcw")) == []


def test_region_without_storms_has_no_listings():
    assert parse_description("No Current Tropical Cyclone Warnings.") == []


def test_warning_without_a_link_is_rejected():
    with pytest.raises(ValueError, match="names a warning"):
        parse_description("Typhoon 21W (Hayate) Warning #14")
