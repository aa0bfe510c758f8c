<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. An include excludes everything else: audio, database, secure store. -->
<full-backup-content>
  <include domain="file" path="backup/sotto-backup.json" />
  <include domain="file" path="backup/sotto-backup.complete" />
</full-backup-content>
