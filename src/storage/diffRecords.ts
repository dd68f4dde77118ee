export interface RecordChanges<Entity> {
  /** New records and records with a changed field. */
  changedRecords: Entity[];
  removedIds: string[];
}

/** Edits keep the identity of untouched records, so few records reach the JSON comparison. */
function isSameRecord(record: object, savedRecord: object | undefined): boolean {
  return record === savedRecord || JSON.stringify(record) === JSON.stringify(savedRecord);
}

export function diffRecords<Entity extends { id: string }>(
  records: Entity[],
  savedRecords: Entity[],
): RecordChanges<Entity> {
  const savedRecordsById = new Map(savedRecords.map((record) => [record.id, record]));
  const ids = new Set(records.map((record) => record.id));
  return {
    changedRecords: records.filter(
      (record) => !isSameRecord(record, savedRecordsById.get(record.id)),
    ),
    removedIds: savedRecords.map((record) => record.id).filter((id) => !ids.has(id)),
  };
}
