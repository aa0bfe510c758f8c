<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. An include excludes everything else: audio, database, secure store. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="backup/sotto-backup.json" />
    <include domain="file" path="backup/sotto-backup.complete" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="backup/sotto-backup.json" />
    <include domain="file" path="backup/sotto-backup.complete" />
  </device-transfer>
</data-extraction-rules>
