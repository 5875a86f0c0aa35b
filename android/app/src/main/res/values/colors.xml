<resources>
    <color name="brand">#0D47A1</color>
    <color name="accent">@color/brand</color>
    <color name="page">#FFFFFF</color>
</resources>
