<resources>
    <color name="accent">#34D399</color>
    <color name="background">#0A0E1A</color>
</resources>
