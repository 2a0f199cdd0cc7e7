<resources>
    <color name="app_background">#F4F5F7</color>
    <color name="app_primary">#1E5BB8</color>
    <color name="icon_background">#1E5BB8</color>
</resources>
