<resources>
    <color name="accent">#047857</color>
    <color name="background">#F4F5F7</color>
</resources>
