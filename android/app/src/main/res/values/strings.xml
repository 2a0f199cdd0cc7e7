<resources>
    <string name="app_name" translatable="false">Kanbai</string>
</resources>
