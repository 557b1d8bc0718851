const OPEN = "status NOT IN ('submitted', 'archived')";

// Each condition holds for rows of Form and of FormTally alike.
const GROUPS = {
  toComplete: "status IN ('draft', 'needs_work')",
  needsSignature: `needsSignature AND ${OPEN}`,
  missingProofs: `missingProofs AND ${OPEN}`,
  readyToSubmit: "status = 'ready_to_submit'",
  waitingAttachments: "status = 'waiting_attachments'",
  submitted: "status = 'submitted'",
  archived: "status = 'archived'",
};

const COUNTS = `SELECT ${Object.entries(GROUPS)
  .map(([group, test]) => `coalesce(sum(total * (${test})), 0) AS ${group}`)
  .join(', ')} FROM FormTally`;

export const libraryQueries = connection => ({
  counts: async () => ({...(await connection.all(COUNTS))[0]}),

  /** The newest forms that can be changed and have these words in their title. */
  findOpen: words =>
    connection.all(
      `SELECT id, title, issuer, category FROM Form
      WHERE status != 'archived' AND instr(lower(title), lower(?))
      ORDER BY updatedAt DESC LIMIT 20`,
      [words.trim()],
    ),

  /** What a group's newest cards show, each with its first page as `cover`. */
  cards: async (group, limit) => {
    const cards = await connection.all(
      `SELECT id, title, issuer, category, status, ocrState, readinessScore, updatedAt,
        (SELECT json_object('sourcePath', sourcePath, 'sourcePage', sourcePage,
            'kind', kind, 'turn', turn, 'width', width, 'height', height)
          FROM Page WHERE formId = Form.id ORDER BY "index") AS cover
      FROM Form WHERE ${GROUPS[group]} ORDER BY updatedAt DESC LIMIT ?`,
      [limit],
    );
    return cards.map(card => ({...card, cover: JSON.parse(card.cover)}));
  },
});
