export interface OfficialParagraph {
  /** "HAZARD" in "HAZARD...Tornado." */
  label: string | undefined;
  text: string;
}

// A blank line, or a line that starts a bullet ("* ", "- ") or a forecast period (".TONIGHT...").
const PARAGRAPH_BREAK = /\n\s*\n|\n(?=\s*[*-] |\.[A-Z][A-Z ]*\.{3})/;
const LABELED_PARAGRAPH = /^\.?([A-Z][A-Z /]{1,34})\.{3}(.*)$/;

/** NWS wraps its bulletins for teletypes. This joins the lines, so that they wrap to the screen, and keeps every word. */
export function parseOfficialText(text: string): OfficialParagraph[] {
  return text
    .split(PARAGRAPH_BREAK)
    .map((lines) => lines.replace(/\s+/g, ' ').trim().replace(/^\* /, '').replace(/^- /, '• '))
    .filter(Boolean)
    .map((paragraph) => {
      const [, label, body = paragraph] = LABELED_PARAGRAPH.exec(paragraph) ?? [];
      return { label, text: body.trim() };
    });
}
