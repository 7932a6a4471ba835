<resources>
    <color name="accent">#FF8544</color>
    <color name="surface">#141A27</color>
</resources>
