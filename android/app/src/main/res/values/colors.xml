<resources>
    <color name="bootsplash_background">#21304A</color>
    <color name="launcher_background">#21304A</color>
    <color name="accent">#C2440A</color>
    <color name="surface">#FFFFFF</color>
</resources>
