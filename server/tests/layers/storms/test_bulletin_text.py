from rainsweep.layers.storms.bulletin_text import reflow_paragraphs


def test_wrapped_lines_are_joined_within_each_paragraph():
    assert reflow_paragraphs("\nOne \r\nline.\r\n \r\n \r\nAnother\nline.\n") == "One line.\n\nAnother line."


def test_word_wrapped_at_a_hyphen_is_joined_without_a_space():
    assert reflow_paragraphs("toward the east-\nnortheast") == "toward the east-northeast"
