<?xml version="1.0" encoding="utf-8"?>
<!--
  Records are backed up. The sign-in token is not: its encryption key never
  leaves the device's Keystore, so a restored copy could not be decrypted.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    </device-transfer>
</data-extraction-rules>
