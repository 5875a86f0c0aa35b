<resources>
    <color name="accent">#8AB6FF</color>
    <color name="page">#121212</color>
</resources>
