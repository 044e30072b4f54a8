<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier: the cloud rules of data_extraction_rules.xml. -->
<full-backup-content>
  <exclude domain="sharedpref" path="SecureStore.xml" />
  <exclude domain="file" path="recordings" />
</full-backup-content>
