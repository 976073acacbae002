<resources>
    <color name="background">#0F172A</color>
    <color name="brand">#4F46E5</color>
    <color name="accent">#6366F1</color>
</resources>
