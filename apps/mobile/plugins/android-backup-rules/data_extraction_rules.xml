<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. One include excludes everything else: audio, database, secure store. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="backup/sotto-backup.json" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="backup/sotto-backup.json" />
  </device-transfer>
</data-extraction-rules>
