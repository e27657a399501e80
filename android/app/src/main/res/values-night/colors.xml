<resources>
    <color name="header">#14306F</color>
    <color name="primary">#8FB0FF</color>
    <color name="background">#0D1119</color>
</resources>
