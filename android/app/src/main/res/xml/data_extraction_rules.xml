<?xml version="1.0" encoding="utf-8"?>
<!-- Progress stays on the device. From Android 12, allowBackup no longer stops a transfer. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="database" path="." />
        <exclude domain="file" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
