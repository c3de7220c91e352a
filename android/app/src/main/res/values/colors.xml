<resources>
    <color name="night">#0F172A</color>
    <color name="brand">#1565C0</color>
</resources>
