<resources>
    <color name="brand">#1646B8</color>
    <color name="chalk">#F5A524</color>
    <color name="scrim">#CC0D1119</color>
    <color name="header">#1646B8</color>
    <color name="primary">#1646B8</color>
    <color name="background">#F1F2F7</color>
</resources>
