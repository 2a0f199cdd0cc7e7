<resources>
    <color name="app_background">#121418</color>
    <color name="app_primary">#8DB8FF</color>
</resources>
