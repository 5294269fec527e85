<resources>
    <string name="app_name" translatable="false">Cuelight</string>
</resources>
